import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { storeOf } from "../../party";
import {
  button,
  choose,
  doubleTap,
  expectNoText,
  expectText,
  field,
  focusedLabel,
  input,
  openApp,
  pressKey,
  restartApp,
  tap,
  type,
} from "../support/app";
import { devices, stored } from "../support/devices";
import { added, chip, openNewRow, STORE } from "../support/pantry";

test("blank amounts mean all of one, from the last buyer", async () => {
  await openNewRow();
  expect(field("Amount bought")).toHaveProp("placeholder", "1");
  expect(field("Amount used")).toHaveProp("placeholder", "All");
  await type({ Ingredient: " Tofu ", "Price paid": "６９８－１４０円" });
  expectText("= ¥558");
  await tap("Save");
  expect(added()).toMatchObject([
    { name: "Tofu", priceYen: 558, purchasedQty: 1, usedQty: 1, buyerId: "p1" },
  ]);
});

test("a price that is more than plain digits shows what it comes to", async () => {
  await openNewRow();
  for (const price of ["698−140", "６９８ー１４０", "279X2", "1 116÷2", "798-30%", "558円"]) {
    await type({ "Price paid": price });
    expectText("= ¥558");
  }
  await type({ "Price paid": "558" });
  expectNoText("= ¥558");
});

test("a discount needs no % key, and comes off before tax", async () => {
  await openNewRow();
  await type({ Ingredient: "Pork", "Price paid": "298" });
  await tap("% off");
  expect(focusedLabel()).toBe("Percent off");
  await type({ "Percent off": "130" });
  expectText("Use a percentage from 0 to 100", "Correct “Percent off” to save.");
  await type({ "Percent off": "30" });
  await tap("+8%", "radio");
  await tap("Save and add another");
  expect(added()).toMatchObject([{ preTaxYen: 208, priceYen: 224 }]);
  expect(screen.queryByLabelText("Percent off")).toBeNull();
});

test("a unit after an amount fills Unit, and the preview shows the conversion", async () => {
  await openNewRow();
  await type({ Ingredient: "Rice", "Price paid": "4000", "Amount bought": "5k" });
  await pressKey("g");
  await type({ "Amount used": "3合" });
  expect(input("Unit").text).toBe("kg");
  expectText("Used cost = ¥4,000 × 0.45 ÷ 5", /^3合 = 0.45 kg · /);
  await tap("Save");
  expect(added()).toMatchObject([{ purchasedQty: 5, usedQty: 0.45, unit: "kg" }]);
});

test("Save and add another keeps the buyer and says what was added", async () => {
  await openNewRow();
  await type({ Ingredient: "Tofu", "Price paid": "100", Buyer: "Chie" });
  await tap("Save and add another");
  expectText("Added Tofu, ¥100", "Receipt ¥100", "Salad");
  await type({ Ingredient: "Leek", "Price paid": "80" });
  await tap("Save and add another");
  await tap("Save");
  expectText("Dish total");
  expect(added().map((row) => row.buyerId)).toEqual(Array(2).fill(stored("participants")[2].id));
});

test("a chip sets its part of what was bought, and follows it", async () => {
  await openNewRow();
  await type({ Ingredient: "Milk", "Price paid": "300", Unit: "ml" });

  await tap("¾", "radio");
  await type({ "Amount bought": "200" });
  expectText("Used cost = ¥300 × 150 ÷ 200", "¥225", "¥75 stays with the buyer");
  await type({ "Amount used": "50", "Amount bought": "100" });
  expect(chip("½")).toBeChecked();
});

test("a saved third reopens as 1/3", async () => {
  await openNewRow();
  await type({ Ingredient: "Cabbage", "Price paid": "300" });
  await tap("⅓", "radio");
  await tap("Save");
  await tap(/Cabbage/);
  expect(field("Amount used")).toHaveDisplayValue("1/3");
});

test("under 1% used asks about the unit", async () => {
  await openNewRow();
  await type({ "Price paid": "900", "Amount bought": "1000", "Amount used": "0.3" });
  expectText("Are both amounts in the same unit?");
  await type({ "Amount used": "10" });
  expectNoText("Are both amounts in the same unit?");
});

test("tax is rounded down, carries to the same buyer only, and is never added again", async () => {
  await openNewRow();
  expect(chip("Tax included")).toBeChecked();
  await type({ Ingredient: "Tofu", "Price paid": "198" });
  await tap("+8%", "radio");
  expectText("= ¥213");
  await tap("Save and add another");
  await type({ Ingredient: "Leek", "Price paid": "100" });
  await tap("Save and add another");

  await type({ Ingredient: "Flo" });
  await tap(/Flour/);
  await pressKey("250");
  await tap("Save and add another");

  expect(chip("+8%")).toBeChecked();
  await choose("Choose the buyer", "Aki");
  await type({ Ingredient: "Salt", "Price paid": "100" });
  await tap("Save");
  await tap(/Tofu/);
  expect([input("Price paid").text, chip("+8%").props.accessibilityState.checked]).toEqual([
    "198",
    true,
  ]);
  await tap("Save");
  expect(added().map((row) => row.priceYen)).toEqual([213, 108, 270, 100]);
});

test("tax never switches under a typed price", async () => {
  await openNewRow();
  await type({ Buyer: "Aki", Ingredient: "Tofu", "Price paid": "100" });
  await tap("+8%", "radio");
  await tap("Save and add another");

  await choose("Choose the buyer", "Ben");
  await type({ Ingredient: "Beef", "Price paid": "1000" });
  await choose("Choose the buyer", "Aki");
  await tap("Save and add another");

  await type({ Ingredient: "Flo" });
  await tap(/Flour/);
  await type({ "Price paid": "450" });
  await tap("Save");
  expect(added().map((row) => row.priceYen)).toEqual([108, 1000, 450]);
});

test("a receipt's lines end on its printed total, across a restart and a renamed line", async () => {
  await openNewRow();
  await type({ Buyer: "Chie" });
  await tap("+10%", "radio");
  for (const [index, price] of ["198", "198", "5", "1098"].entries()) {
    await type({ Ingredient: `Line ${index}`, "Price paid": price });
    await tap("Save and add another");
    if (index !== 1) continue;
    await restartApp(`/ingredient?id=${added()[0].id}`);
    await type({ Ingredient: "Foil" });
    await tap("Save");
    await tap("Add ingredient");
  }
  expectText("Receipt ¥1,648");
  expect(added().map((row) => row.priceYen)).toEqual([217, 218, 6, 1207]);
});

test("a typed name that matches someone is that person", async () => {
  await openNewRow();
  await type({ Ingredient: "Tofu", "Price paid": "100", Buyer: " ＡＫＩ " });
  await tap("Save");
  expect(added()).toMatchObject([{ buyerId: "p0" }]);
  expect(stored("participants")).toHaveLength(2);
});

test("leaving a changed form asks first, and a cancelled form adds nobody", async () => {
  await openNewRow();
  await type({ Buyer: "Chie" });
  await tap("Back");
  await tap("Keep editing");
  expect(field("Buyer")).toBeOnTheScreen();
  await tap("Back");
  await tap("Discard");
  expectText("No ingredients yet");
  expect(stored("participants")).toHaveLength(2);
});

test("a chip counts as a change, and a change that is undone does not", async () => {
  await openApp("/ingredient?id=i2-0", STORE);
  await tap("+8%", "radio");
  await tap("Back");
  await tap("Keep editing");
  await tap("Tax included", "radio");
  await type({ Ingredient: "Leek" });
  await type({ Ingredient: "Onion" });
  await tap("Back");
  expectNoText("Discard changes?");
  expectText("Dish total");
});

test("the blank form after a row with a new buyer is left without a question", async () => {
  await openNewRow();
  await type({ Ingredient: "Tofu", "Price paid": "100", Buyer: "Chie" });
  await tap("Save and add another");
  await tap("Back");
  expectNoText("Discard changes?");
  expectText("Dish total");
});

test("a row moves to another dish", async () => {
  await openApp("/ingredient?id=i2-0", STORE);
  await choose("Dish", "Salad · Mar 14, 2026");
  await tap("Save");
  expectText("Salad", "Onion");
  expect(stored("ingredients")[1]).toMatchObject({ id: "i2-0", dishId: "d0", usedQty: 3 });
});

test("deleting a row asks first", async () => {
  await openApp("/ingredient?id=i2-0", STORE);
  await tap("Delete");
  await tap("Cancel");
  expect(stored("ingredients")).toHaveLength(3);
  await tap("Delete");
  await tap("Delete");
  expect(stored("ingredients").map(({ name }) => name)).toEqual(["Flour", "Roux"]);
});

test("untouched fields show no error until Save, and errors are announced", async () => {
  await openApp("/ingredient?dishId=d0", storeOf([], [{ name: "Salad" }]));
  await type({ "Amount bought": "2" });
  expect(screen.queryAllByRole("alert")).toHaveLength(0);
  await tap("Save");
  const alerts = screen.getAllByRole("alert");
  expect(alerts.map(({ props }) => [props.children, props["aria-live"]])).toEqual([
    ["Say who bought it", "polite"],
    ["Enter a name", "polite"],
    ["Enter the price", "polite"],
  ]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter the price");
  await type({ Ingredient: "Tofu", "Price paid": "1", Buyer: "Aki" });
  expect(button("Save")).toBeEnabled();
});

test.each([
  [{ "Amount bought": "0" }, "Amount bought must be more than 0"],
  [{ "Price paid": "298*0.7" }, /tap “% off” or type 298-30%/],
  [{ "Amount bought": "500g", "Amount used": "2個" }, /^Can't convert “個” to “g”/],
  [{ "Price paid": "100.5" }, "A price must come to whole yen"],
  [{ "Amount bought": "5", "Amount used": "4", Unit: "x".repeat(11) }, /10 characters or fewer/],
])("%j is rejected", async (texts, message) => {
  await openNewRow();
  await type(texts);
  expectText(message);
  expect(button("Save and add another")).toBeDisabled();
});

test("each kind of bad number gets a message naming its cause", async () => {
  await openNewRow();
  for (const [price, bought, ...messages] of [
    ["198+", "1/0", /A number is missing/, "Can't divide by 0"],
    ["-140", "2-3", "Can't be negative", "Use one number, not a range"],
    ["100-140", "1-1/2", "That comes to less than 0", /use a space: 1 1\/2/],
    ["abc", "some", /^Use digits for the price/, /^Use a number with one unit/],
    ["12,80", "1000000", /commas only between thousands/, "Amount can't exceed 999,999"],
    ["10000000", "1 2", "Price can't exceed ¥9,999,999", /spaces in “1 2”/],
    ["298+8%", "0.0000001", /For tax, tap/, "Amount can't be below 0.000001"],
    ["100+298-30%", "1".repeat(201), /which price is reduced/, /too long to be a number/],
  ]) {
    await type({ "Price paid": price, "Amount bought": bought });
    expectText(...messages);
  }
});

test("lowering the amount bought checks the amount used again", async () => {
  await openApp("/ingredient?id=i2-0", STORE);
  await type({ "Amount bought": "2" });
  expectText("Used amount can't exceed amount bought");
  await type({ "Amount bought": "3" });
  expect(button("Save")).toBeEnabled();
});

test.each(["Save", "Save and add another"])("a double tap on %s makes one row", async (name) => {
  await openNewRow();
  await type({ Ingredient: "Tofu", "Price paid": "100" });
  await doubleTap(name);
  expect(added()).toHaveLength(1);
  expectNoText("Enter a name");
});

test("a failed write keeps the form, and a retry makes no duplicate", async () => {
  await openNewRow();
  await type({ Ingredient: "Tofu", "Price paid": "100", Buyer: "Chie" });
  devices.storage.failNextWrite();
  await tap("Save");
  expectText("Couldn't save, try again", "Used cost = ¥100 × 1 ÷ 1");
  expect(added()).toHaveLength(0);
  await tap("Save");
  expect(added()).toMatchObject([{ name: "Tofu" }]);
  expect(stored("participants")).toHaveLength(3);
});

test("no input is fed its own text or cut short, which would break composition on iOS", async () => {
  await openNewRow();
  for (const label of [
    "Ingredient",
    "Price paid",
    "Amount bought",
    "Amount used",
    "Unit",
    "Buyer",
  ]) {
    const before = input(label).text;
    await type({ [label]: "２" });
    const { value, maxLength, defaultValue } = field(label).props;
    expect([value, maxLength, defaultValue]).toEqual([undefined, undefined, before]);
  }
});

test("amounts get a keypad that has signs and a return key", async () => {
  await openNewRow();
  const keypad = Platform.OS === "ios" ? "numbers-and-punctuation" : "phone-pad";
  for (const label of ["Price paid", "Amount bought", "Amount used"]) {
    expect(field(label).props).toMatchObject({ keyboardType: keypad, enterKeyHint: "next" });
  }
});

test("a new row goes to any dish of the day, or a new one, with what was typed", async () => {
  await openNewRow();
  await type({ Ingredient: "Tofu", "Price paid": "100" });
  expect(screen.queryByRole("radio", { name: "Bread" })).toBeNull();
  await tap("Curry", "radio");
  await tap("Save and add another");
  await type({ Ingredient: "Beer", "Price paid": "900" });
  await tap("New dish");
  await type({ "Dish name": "Drinks" });
  await tap("Save");
  expectText("Which dish is this for?");
  await tap("OK");
  await tap("Add");
  await tap("Save");
  const drinks = stored("dishes").at(-1);
  expect(drinks).toMatchObject({ name: "Drinks", date: "2026-03-14" });
  expect(added()).toMatchObject([{ dishId: "d2" }, { dishId: drinks.id, priceYen: 900 }]);
  expectText("Drinks", "Dish total");
});

test("spoons of what was sold by weight can be counted as grams", async () => {
  await openNewRow();
  await type({ "Price paid": "300", "Amount bought": "1kg", "Amount used": "大さじ2" });
  await tap("Count 1 ml as 1 g");
  expect(input("Amount used").text).toBe("30g");
  expectText("¥9");
});

test("an empty Buyer has the focus, and part of a name offers those it could mean", async () => {
  await openApp(
    "/ingredient?dishId=d0",
    storeOf(["Mio Sato", "Ben", "Ken Sato"], [{ name: "Salad" }]),
  );
  expect(focusedLabel()).toBe("Buyer");
  await pressKey("sat");
  await tap("Ken Sato");
  expect([input("Buyer").text, focusedLabel()]).toEqual(["Ken Sato", "Ingredient"]);
});

test("the buyer picker starts with recent buyers, and holds everyone on request", async () => {
  const names = Array.from({ length: 30 }, (_, index) => `Guest ${index}`);
  const ingredients = ["Guest 28", "Guest 25"].map((buyer) => ({ buyer, priceYen: 1 }));
  await openApp("/ingredient?dishId=d0", storeOf(names, [{ name: "Salad", ingredients }]));
  for (const choice of ["Guest 28", "Show more (10 left)", "Guest 29"])
    await choose("Choose the buyer", choice);
  expect(input("Buyer").text).toBe("Guest 29");
});
