// Check 10 is missing here: a browser saves a file without asking for permission.
import { storeOf, storeOfSpending } from "../test/party";
import { driverFor, expect, test } from "./support/app";

async function addOnionToNewDish(app) {
  await app.open();
  await app.tap("Add dish");
  await app.fill({ "Dish name": "Curry" });
  await app.tap("Save");
  await app.tap("Add ingredient");
  await app.fill({
    Ingredient: "Onion",
    "Amount bought": "3",
    "Amount used": "2",
    "Price paid": "300",
  });
}

async function tickCurry(app, spending) {
  await app.open("/", storeOfSpending(spending));
  await app.tap("Calculate");
  await app.tap(/Curry/, "checkbox");
}

test("1. Empty start", async ({ app }) => {
  await app.open();
  await expect(app.text("No dishes yet")).toBeVisible();
  await expect(app.button("Calculate")).toBeDisabled();
});

test("2. Used-cost preview", async ({ page, app }) => {
  await addOnionToNewDish(app);
  await expect(page.getByTestId("cost-preview")).toContainText("¥200");
  await app.fill({ Buyer: "A" });
  await app.tap("Save");
  await expect(page.getByTestId("dish-totals")).toContainText("Dish total¥200");
});

test("3. Used amount too high", async ({ app }) => {
  await addOnionToNewDish(app);
  await app.fill({ "Amount used": "4" });
  await expect(app.field("Amount used")).toHaveAccessibleDescription(
    "Used amount can't exceed amount bought",
  );
  await expect(app.button("Save")).toBeDisabled();
});

test("4. Equal split", async ({ app }) => {
  await tickCurry(app, { A: 1000, B: 0 });
  await app.tap("Calculate");
  await expect(app.transfers()).toHaveText(["B pays A ¥500"]);
});

test("5. Weighted split", async ({ page, app }) => {
  await tickCurry(app, { A: 7000, B: 0 });
  await app.fill({ "Ratio for A": "3", "Ratio for B": "4" });
  await app.tap("Calculate");
  await expect(page.getByTestId("result-line")).toContainText(["¥7,000¥3,000", "¥0¥4,000"]);
  await expect(app.transfers()).toHaveText(["B pays A ¥4,000"]);
});

test("6. Rounding", async ({ page, app }) => {
  await tickCurry(app, { A: 1000, B: null, C: null });
  await app.tap("Add everyone");
  await app.choose("Rounding unit", "¥50");
  await app.tap("Calculate");
  await expect(page.getByTestId("result-line").first()).toContainText("receives¥650");
  await expect(app.transfers()).toHaveText(["B pays A ¥350", "C pays A ¥300"]);
});

test("7. Several dishes", async ({ page, app }) => {
  const ingredients = [{ buyer: "A", priceYen: 600 }];
  await app.open(
    "/calculate",
    storeOf(
      ["A"],
      [
        { name: "Curry", ingredients },
        { name: "Salad", ingredients },
      ],
    ),
  );
  for (const dish of [/Curry/, /Salad/]) await app.tap(dish, "checkbox");
  await app.fill({ "Add someone new": "B" });
  await app.tap("Add");
  await app.tap("Calculate");
  await expect(app.transfers()).toHaveText(["B pays A ¥600"]);
  await expect(page.getByTestId("summary")).toContainText(/^Total used cost.*¥1,200$/);
});

test("8. All ratios zero", async ({ app }) => {
  await tickCurry(app, { A: 1000, B: 0 });
  for (const name of "AABB") await app.tap(`Lower ratio for ${name}`);
  await app.tap("Calculate");
  await expect(app.text("Give at least one person a share")).toBeVisible();
});

test("9. Saved calculation kept", async ({ app }) => {
  await tickCurry(app, { A: 1000, B: 0 });
  for (const name of ["Calculate", "Save calculation", "Back"]) await app.tap(name);
  await app.button(/Curry/).click({ delay: 800 });
  await app.tap("Delete");
  await expect(app.text("Delete “Curry”?")).toBeVisible();
  for (const name of ["Delete", "History", /Curry \(deleted\)/]) await app.tap(name);
  await expect(app.transfers()).toHaveText(["B pays A ¥500"]);
  await expect(app.text("Curry (deleted)")).toBeVisible();
});

test("11. Data persists", async ({ page, context, app }) => {
  await addOnionToNewDish(app);
  await app.fill({ Buyer: "Aki" });
  for (const name of ["Save", "Back", "Calculate"]) await app.tap(name);
  await app.tap(/Curry/, "checkbox");
  for (const name of ["Calculate", "Save calculation"]) await app.tap(name);
  await page.close();

  const reopened = driverFor(await context.newPage());
  await reopened.open();
  await expect(reopened.button(/Curry/)).toContainText("¥200");
  await reopened.tap("Participants");
  await expect(reopened.text("Aki")).toBeVisible();
  for (const name of ["Back", "History"]) await reopened.tap(name);
  await expect(reopened.button(/Curry/)).toContainText("¥200");
});

test("12. Buyer cannot be deleted", async ({ page, app }) => {
  await app.open("/participants", storeOfSpending({ A: 1000 }));
  await app.tap("Delete A");
  await expect(page.getByRole("alertdialog")).toContainText("A is the buyer of 1 ingredient");
  await app.tap("OK");
  expect(await app.stored("participants")).toHaveLength(1);
});
