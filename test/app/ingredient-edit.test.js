import { screen } from "@testing-library/react-native";
import { AccessibilityInfo, Platform } from "react-native";
import { storeOf } from "../party";
import {
  button,
  choose,
  doubleTap,
  expectNoText,
  expectText,
  field,
  openApp,
  tap,
  type,
} from "./support/app";
import { devices, stored } from "./support/devices";

const onions = {
  name: "Onion",
  buyer: "Aki",
  priceYen: 500,
  purchasedQty: 5,
  usedQty: 3,
  unit: "pcs",
};
const flour = {
  name: "Flour",
  buyer: "Aki",
  priceYen: 400,
  purchasedQty: 1000,
  usedQty: 200,
  unit: "g",
};
const STORE = storeOf(
  ["Aki", "Ben"],
  [
    { name: "Salad" },
    { name: "Bread", date: "2026-01-10", ingredients: [flour] },
    { name: "Curry", ingredients: [onions, { name: "Roux", buyer: "Ben", priceYen: 213 }] },
  ],
);

const openNewRow = () => openApp("/ingredient?dishId=d0", STORE);
const added = () => stored("ingredients").slice(STORE.ingredients.length);
const chip = (name) => screen.getByRole("radio", { name });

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

test.each(["698−140", "６９８ー１４０", "279X2", "1116÷2"])(
  "the price %s shows what it comes to",
  async (price) => {
    await openNewRow();
    await type({ "Price paid": price });
    expectText("= ¥558");
  },
);

test("Save and add another keeps the buyer and says what was added", async () => {
  await openNewRow();
  await type({ Ingredient: "Tofu", "Price paid": "100", "Or type a name": "Chie" });
  await tap("Save and add another");
  expectText("Added Tofu, ¥100", "Bought by Chie");
  await type({ Ingredient: "Leek", "Price paid": "80" });
  await tap("Save and add another");
  await tap("Save");
  expectText("Dish total");
  expect(added().map((row) => row.buyerId)).toEqual(Array(2).fill(stored("participants")[2].id));
});

test("a chip sets its part of what was bought, and follows it", async () => {
  await openNewRow();
  await type({ Ingredient: "Milk", "Price paid": "300", Unit: "ml" });
  expect(screen.getAllByText("ml")).toHaveLength(2);
  await tap("¾", "radio");
  await type({ "Amount bought": "200" });
  expectText("Used cost = ¥300 × 150 ÷ 200", "¥225", "75% used · ¥75 stays with Ben");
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
  expect(chip("Tax included")).toBeChecked();
  await tap("Save and add another");

  expect(chip("+8%")).toBeChecked();
  await choose("Buyer", "Aki");
  await type({ Ingredient: "Salt", "Price paid": "100" });
  await tap("Save");
  await tap(/Tofu/);
  await type({ "Price paid": "214" });
  await tap("Save");
  expect(added().map((row) => row.priceYen)).toEqual([214, 108, 400, 100]);
});

test("an earlier ingredient fills unit, amount bought and price, but not the buyer", async () => {
  await openNewRow();
  await type({ Ingredient: "ＬＯＵ" });
  await tap(/Flour/);
  await tap("Save");
  expect(added()).toMatchObject([
    { name: "Flour", unit: "g", priceYen: 400, purchasedQty: 1000, usedQty: 1000, buyerId: "p1" },
  ]);
});

test("a purchase of the same date offers what is left, and warns beyond it", async () => {
  await openNewRow();
  await type({ Ingredient: "on" });
  await tap(/2 pcs left from Curry · Aki/);
  expect(field("Amount used")).toHaveDisplayValue("2");
  expectNoText(/more than was bought/);
  await type({ "Amount used": "3" });
  expectText(/6 of 5 pcs: more than was bought/);
  await type({ "Amount used": "2" });
  await tap("Save");
  expect(added()).toMatchObject([
    { name: "Onion", priceYen: 500, purchasedQty: 5, usedQty: 2, buyerId: "p0" },
  ]);
});

test("a typed name that matches someone is that person", async () => {
  await openNewRow();
  await type({ Ingredient: "Tofu", "Price paid": "100", "Or type a name": " ＡＫＩ " });
  await tap("Save");
  expect(added()).toMatchObject([{ buyerId: "p0" }]);
  expect(stored("participants")).toHaveLength(2);
});

test("leaving a changed form asks first, and a cancelled form adds nobody", async () => {
  await openNewRow();
  await type({ "Or type a name": "Chie" });
  await tap("Back");
  await tap("Keep editing");
  expect(field("Or type a name")).toBeOnTheScreen();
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
  await type({ Ingredient: "Tofu", "Price paid": "100", "Or type a name": "Chie" });
  await tap("Save and add another");
  await tap("Back");
  expectNoText("Discard changes?");
  expectText("Dish total");
});

test("a row moves to another dish", async () => {
  await openApp("/ingredient?id=i2-0", STORE);
  await choose("Dish", "Salad (Mar 14, 2026)");
  await tap("Save");
  expectText("Moved to Salad");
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
    ["Enter a name", "polite"],
    ["Enter the price", "polite"],
    ["Say who bought it", "polite"],
  ]);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter the price");
  await type({ Ingredient: "Tofu", "Price paid": "1", Buyer: "Aki" });
  expect(button("Save")).toBeEnabled();
});

test.each([
  [{ "Amount bought": "0" }, "Amount bought must be more than 0"],
  [{ "Price paid": "100.5" }, "Price must be a whole number of yen"],
  [{ "Amount bought": "5", "Amount used": "4", Unit: "x".repeat(11) }, /10 characters or fewer/],
])("%j is rejected", async (texts, message) => {
  await openNewRow();
  await type(texts);
  expectText(message);
  expect(button("Save and add another")).toBeDisabled();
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
  await type({ Ingredient: "Tofu", "Price paid": "100", "Or type a name": "Chie" });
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
    "Or type a name",
  ]) {
    await type({ [label]: "２" });
    const { value, maxLength, defaultValue } = field(label).props;
    expect([value, maxLength, defaultValue]).toEqual([undefined, undefined, ""]);
  }
});

test("amounts get a keypad that has signs and a return key", async () => {
  await openNewRow();
  const keypad = Platform.OS === "ios" ? "numbers-and-punctuation" : "phone-pad";
  for (const label of ["Price paid", "Amount bought", "Amount used"]) {
    expect(field(label).props).toMatchObject({ keyboardType: keypad, enterKeyHint: "next" });
  }
});
