import version1 from "../test/fixtures/store-v1.json" with { type: "json" };
import { partySetUp } from "../test/party";
import { expect, test } from "./support/app";

/** A finger does not wait for the app, so neither do these taps. */
async function tapRepeatedly(page, control, { gapMs, count = 2, x, y, lateMs = 0 }) {
  await control.scrollIntoViewIfNeeded();
  await page.waitForTimeout(800);
  const box = await control.boundingBox();
  const point = { x: x ?? box.x + box.width / 2, y: y ?? box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  const start = Date.now();
  const sent = [];
  for (let index = 0; index < count; index += 1) {
    const timestamp = (start + index * gapMs) / 1000;
    sent.push(
      session.send("Input.dispatchTouchEvent", {
        type: "touchStart",
        touchPoints: [point],
        timestamp,
      }),
      session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [], timestamp }),
    );
    await new Promise((resolve) => setTimeout(resolve, gapMs + lateMs));
  }
  await Promise.all(sent);
  await page.waitForTimeout(800);
}

for (const [gapMs, slowdown] of [
  [120, 1],
  [200, 1],
  [160, 6],
]) {
  test(`a double tap ${gapMs} ms apart acts once, with the CPU slowed ${slowdown} ×`, async ({
    page,
    app,
  }) => {
    const doubleTap = (control, options) => tapRepeatedly(page, control, { gapMs, ...options });
    const downloads = [];
    page.on("download", (download) => downloads.push(download));
    await app.slowDown(slowdown);

    await app.open("/calculate", partySetUp);
    await doubleTap(app.button("Raise ratio for Emma Carter"), { count: 4 });
    await expect(app.field("Ratio for Emma Carter")).toHaveValue("3");
    await doubleTap(app.button("Calculate"));
    await expect(app.button("Save calculation")).toBeVisible();
    await doubleTap(app.button("Save image"));
    await expect(app.button("Save image")).toHaveAttribute("aria-busy", "false", {
      timeout: 30_000,
    });
    await expect.poll(() => downloads.length).toBe(1);

    await app.open("/dish?id=d1");
    await doubleTap(app.button(/^鶏もも肉/), { x: 260 });
    await expect(app.field("Ingredient")).toBeFocused();
    await expect(app.field("Amount used")).toHaveValue("800");

    const calculations = Array.from({ length: 9 }, (_, index) => ({
      ...version1.calculations[0],
      id: `c${index}`,
      billId: `c${index}`,
    }));
    await app.open("/history", { calculations });
    await doubleTap(app.button(/^Delete the bill/).first());
    await doubleTap(app.button("Delete"));
    await expect(page).toHaveURL(/history/);
    expect(await app.stored("calculations")).toHaveLength(8);

    await app.open("/participants");
    await app.fill({ Name: "Zoe" });
    await doubleTap(app.button("Add"));
    await expect(app.text("Zoe")).toBeVisible();
    await expect(app.text("Enter a name")).toHaveCount(0);
  });
}

test("a second tap that is handled late does not focus the field under it", async ({
  page,
  app,
}) => {
  await app.open("/ingredient?id=i1-0", partySetUp);
  const { x, y } = await app.field("Amount used").boundingBox();
  await app.open("/dish?id=d1");
  const point = { x: x + 20, y: y + 20 };
  await tapRepeatedly(page, app.button(/^鶏もも肉/), { ...point, gapMs: 150, lateMs: 800 });
  const underFinger = ({ x, y }) => document.elementFromPoint(x, y).ariaLabel;
  expect(await page.evaluate(underFinger, point)).toBe("Amount used");
  await expect(app.field("Ingredient")).toBeFocused();
});
