import { partyStore, storeOfSpending } from "../test/party";
import { sampleStore } from "../test/sample-store";
import { driverFor, expect, test } from "./support/app";

const CURRY = storeOfSpending({ Aki: 100 });
const FIELDS = ["Ingredient", "Price paid", "Amount bought", "Amount used", "Unit"];

test("the next key walks the fields, each above the keyboard of a 320×568 screen", async ({
  page,
  app,
}) => {
  // What is left of that screen beneath the status bar and above a keyboard.
  await page.setViewportSize({ width: 320, height: 568 - 20 - 260 });
  await app.open("/ingredient?dishId=d0", partyStore);
  const typed = ["に", "900", "1000", "0.3", "g"];
  for (const [index, label] of FIELDS.entries()) {
    await expect(app.field(label)).toBeFocused();
    await page.keyboard.type(typed[index]);
    for (const part of [
      app.field(label),
      page.getByTestId("cost-preview"),
      app.button("Save"),
      app.button("Save and add another"),
    ]) {
      await expect(part).toBeInViewport({ ratio: 0.99 });
    }
    await app.pressNext();
  }
  await expect(app.text("Dish total")).toBeVisible();
});

test("Japanese composition survives in every field, and its Enter moves nowhere", async ({
  page,
  context,
  app,
}) => {
  await app.open("/ingredient?dishId=d0", partyStore);
  const input = await context.newCDPSession(page);
  for (const label of FIELDS) {
    await app.field(label).focus();
    for (const text of ["ｔ", "た", "たま"]) {
      await input.send("Input.imeSetComposition", {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });
    }
    await input.send("Input.dispatchKeyEvent", {
      type: "rawKeyDown",
      key: "Enter",
      windowsVirtualKeyCode: 229,
    });
    await input.send("Input.insertText", { text: "２" });
    await expect(app.field(label)).toHaveValue("２");
    await expect(app.field(label)).toBeFocused();
  }
});

test("a double click on Save and add another makes one row and a clean form", async ({
  page,
  app,
}) => {
  await app.open("/ingredient?dishId=d0", CURRY);
  await app.fill({ Ingredient: "Tofu", "Price paid": "100", "Amount bought": "3", Unit: "g" });
  await app.tap("⅓", "radio");
  await app.button("Save and add another").dblclick();
  for (const label of FIELDS) await expect(app.field(label)).toHaveValue("");
  await expect(app.field("Ingredient")).toBeFocused();
  await expect(page.getByRole("alert")).toHaveCount(0);
  expect(await app.stored("ingredients")).toHaveLength(2);
});

test("markup in a name stays text", async ({ app }) => {
  const name = '<img src=x onerror="alert(1)"> $& {0}';
  await app.open("/edit-dish");
  await app.fill({ "Dish name": name });
  await app.tap("Save");
  await expect(app.text(name)).toBeVisible();
});

test("a long list can be searched, and shows a new dish on return, whatever its date", async ({
  page,
  app,
}) => {
  await app.open("/", sampleStore({ dishCount: 200, rowsPerDish: 1, peopleCount: 2 }));
  await app.fill({ "Search dishes": "ＤＩＳＨ 17" });
  await expect(app.button(/^Dish 17/).first()).toBeVisible();
  await expect(app.button(/^Dish (?!1?17)/)).toHaveCount(0);
  const lastDay = page.getByRole("heading", { name: "Sep 30, 2024" }).locator("../..");
  await app.fill({ "Search dishes": "sep" });
  const wholeDay = await lastDay.textContent();
  await app.fill({ "Search dishes": "dish 199" });
  await expect(app.button(/^Dish /)).toHaveCount(1);
  await expect(lastDay).toHaveText(wholeDay);

  for (const [name, date] of [
    ["Old soup", "2024-02-02"],
    ["New soup", "2026-02-02"],
  ]) {
    await app.tap("Add dish");
    await app.fill({ "Dish name": name });
    await page.getByLabel("Date").fill(date);
    await app.tap("Save");
    await app.tap("Back");
    await expect(app.button(new RegExp(name))).toBeInViewport({ ratio: 0.99 });
  }
});

test("the list keeps its place while a dish is open", async ({ page, app }) => {
  await app.open("/", sampleStore({ dishCount: 200, rowsPerDish: 1, peopleCount: 2 }));
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 73 * 100);
  await app.tap(/^Dish 96/);
  await app.tap("Back");
  await expect(app.button(/^Dish 96/)).toBeInViewport();
});

test.describe("in Tokyo", () => {
  test.use({ timezoneId: "Asia/Tokyo" });

  test("a dish made at 00:30 has that day's date, also in Los Angeles", async ({
    page,
    browser,
    app,
  }) => {
    await page.clock.setSystemTime("2026-03-15T00:30:00+09:00");
    await app.open("/edit-dish");
    await app.fill({ "Dish name": "Ramen" });
    await app.tap("Save");
    await expect(app.text("Mar 15, 2026")).toBeVisible();

    const abroad = await browser.newPage({ timezoneId: "America/Los_Angeles" });
    const there = driverFor(abroad);
    await there.open("/", { dishes: await app.stored("dishes") });
    await expect(there.button(/Ramen/)).toContainText("Mar 15");
    for (const name of [/Ramen/, "Edit dish"]) await there.tap(name);
    await expect(abroad.getByLabel("Date")).toHaveValue("2026-03-15");
    await abroad.close();
  });
});

test("a form does not scroll back to a field that was left", async ({ page, app }) => {
  await app.open("/calculate", partyStore);
  await app.tap("Add everyone");
  await app.fill({ "Add someone new": "Dai" });
  await app.tap("Add");
  await app.tap("Emma Carter", "checkbox");
  // Her purchases bring her row back, which changes the layout.
  await app.tap(/Mar 14, 2026/, "checkbox");
  await expect(app.field("Ratio for Emma Carter")).toBeAttached();
  await page.waitForTimeout(300);
  await expect(app.text("Mar 14, 2026")).toBeInViewport();
});

test("the fullest ingredient form needs no scrolling at 390×844", async ({ page, app }) => {
  await app.open("/ingredient?id=i1-0", partyStore);
  await app.tap("% off");
  for (const part of [
    app.field("Buyer"),
    app.button("Separate"),
    page.getByRole("combobox", { name: "Dish" }),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test("typing into Unit does not add to the unit that an amount named", async ({ page, app }) => {
  await app.open("/ingredient?dishId=d0", CURRY);
  await page.keyboard.type("Flour\n1000\n1\n200g");
  await expect(app.field("Unit")).toHaveValue("g");
  await page.keyboard.type("\nkg");
  await expect(app.field("Unit")).toHaveValue("kg");
  await expect(app.text("¥200")).toBeVisible();
});
