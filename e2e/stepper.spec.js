import { storeOfSpending } from "../test/party";
import { expect, test } from "./support/app";

const guests = Object.fromEntries([..."BCDEF"].map((name) => [name, null]));

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ page, app }) => {
  await app.open("/calculate", storeOfSpending({ A: 26_000, ...guests }));
  await page.getByRole("checkbox").first().tap();
  await app.tap("Add everyone");
});

/** Puts a finger on a button of a form at rest, and returns the way to move and lift it. */
async function touch(page, button) {
  await button.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await page.waitForTimeout(300);
  const { x, y } = await button.boundingBox();
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send("Input.dispatchTouchEvent", { type, touchPoints });
  await send("touchStart", { x: x + 20, y: y + 20 });
  return {
    move: (right, down) => send("touchMove", { x: x + 20 + right, y: y + 20 + down }),
    lift: () => send("touchEnd"),
  };
}

test("a finger, a mouse and a key each step once, and every share follows", async ({
  page,
  app,
}) => {
  const raise = app.button("Raise ratio for C");
  const look = () => raise.evaluate((button) => getComputedStyle(button).opacity);
  const atRest = await look();
  await raise.hover();
  await page.mouse.down();
  await expect.poll(look).not.toBe(atRest);
  await page.mouse.up();
  await expect(app.field("Ratio for C")).toHaveValue("1.5");
  await expect.poll(look).toBe(atRest);

  await (await touch(page, raise)).lift();
  await raise.press("Enter");
  await raise.tap();
  await expect(app.field("Ratio for C")).toHaveValue("3");
  await expect(app.text("¥9,750")).toHaveCount(1);
  await expect(app.text("¥3,250")).toHaveCount(5);
});

for (const [way, right, down] of [
  ["up", 0, -1],
  ["sideways", -1, 0],
]) {
  test(`a drag ${way} that starts on a stepper changes no ratio`, async ({ page, app }) => {
    const finger = await touch(page, app.button("Raise ratio for C"));
    for (const distance of [20, 40, 60]) await finger.move(right * distance, down * distance);
    await finger.lift();
    await app.tap("Raise ratio for D");
    await expect(app.field("Ratio for D")).toHaveValue("1.5");
    await expect(app.field("Ratio for C")).toHaveValue("1");
  });
}

test("a step that takes the warning away leaves the stepper under the finger", async ({ app }) => {
  await app.choose("Rounding unit", "¥1,000");
  const offer = app.button("Round to ¥500");
  await expect(offer).toBeInViewport({ ratio: 1 });
  const raise = app.button("Raise ratio for F");
  await raise.evaluate((button) => button.scrollIntoView());
  const place = await raise.boundingBox();

  await raise.tap();
  await expect(offer).toBeHidden();
  expect(await raise.boundingBox()).toEqual(place);
});
