import version1 from "../test/fixtures/store-v1.json" with { type: "json" };
import { sampleStore } from "../test/sample-store";
import { expect, test } from "./support/app";

const STORE = {
  ...sampleStore({ dishCount: 60, rowsPerDish: 30, peopleCount: 30 }),
  calculations: Array.from({ length: 30 }, (_, index) => ({
    ...version1.calculations[0],
    id: `c${index}`,
    billId: `c${index}`,
    totalYen: 1001 + index,
  })),
};

test("holding Backspace in the search does not crash a slow phone", async ({ page, app }) => {
  await app.open("/", STORE);
  await app.slowDown(6);
  await app.field("Search dishes").focus();
  for (const word of ["dish 12x", "dish 5", "dish 33", "nothing", "dish 41"]) {
    await page.keyboard.type(word);
    await Promise.all([...word].map(() => page.keyboard.down("Backspace")));
    await page.keyboard.up("Backspace");
  }
  await expect(app.button(/^Dish 60/)).toBeVisible();
});

for (const [link, key] of [
  ["/", "dishes"],
  ["/choose-dishes", "dishes"],
  [`/dish?id=${STORE.dishes[0].id}`, "ingredients"],
  ["/participants", "participants"],
  ["/history", "calculations"],
]) {
  test(`the scrolled list at ${link} survives shrinking and growing quickly`, async ({
    page,
    app,
  }) => {
    await app.open(link, STORE);
    const title = await page.getByRole("heading", { level: 1 }).textContent();
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 1200);
    await app.slowDown(6);
    await page.evaluate(async (name) => {
      const rows = JSON.parse(localStorage.getItem(name));
      for (const count of [1, 30, 0, 25, 2, 30, 3]) {
        localStorage.setItem(name, JSON.stringify(rows.slice(0, count)));
        dispatchEvent(new Event("storage"));
        await new Promise(requestAnimationFrame);
      }
    }, `splitter\\${key}`);
    await page.waitForTimeout(500);
    await expect(page.getByRole("heading", { level: 1 })).toHaveText(title);
  });
}

test("deleting the top History entry leaves the list at its top", async ({ page, app }) => {
  await app.open("/history", STORE);
  await app
    .button(/^Delete the bill/)
    .first()
    .tap();
  await app.tap("Delete");
  await page.waitForTimeout(500);
  await expect(app.button(/¥1,029/)).toBeInViewport({ ratio: 1 });
});

test("Delete is in view after a long press on the bottom row", async ({ page, app }) => {
  await app.open("/", STORE);
  const footer = await page.getByTestId("footer").boundingBox();
  await page.mouse.click(200, footer.y - 20, { delay: 800 });
  await expect(app.button("Delete")).toBeInViewport({ ratio: 1 });
});

test("a new participant comes into view", async ({ app }) => {
  await app.open("/participants", STORE);
  await app.fill({ Name: "Zoe" });
  await app.tap("Add");
  await expect(app.text("Zoe")).toBeInViewport({ ratio: 1 });
});
