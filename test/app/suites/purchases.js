import { usedCostYen } from "@splitter/core";
import { screen, within } from "@testing-library/react-native";
import { storeOf } from "../../party";
import { choose, expectNoText, expectText, input, openApp, tap, taps, type } from "../support/app";
import { stored } from "../support/devices";
import { added, openNewRow } from "../support/pantry";

const LINKED = /^Same purchase as in Curry/;
const texts = () =>
  ["Buyer", "Price paid", "Amount bought", "Amount used", "Unit"].map((label) => input(label).text);

describe("a ¥324 bag of 3 onions, split 2 + 1", () => {
  const bag = { name: "Onion", buyer: "Aki", priceYen: 324, purchasedQty: 3 };
  beforeEach(() =>
    openApp(
      "/ingredient?id=i0-0",
      storeOf(
        ["Aki", "Ben"],
        [
          { name: "Curry", ingredients: [{ ...bag, usedQty: 2 }] },
          { name: "Salad", ingredients: [bag] },
          { name: "Soup", date: "2026-06-01" },
        ],
      ),
    ),
  );

  test("changes together, also when a row moves to another month", async () => {
    expectText(/^Same purchase as in Salad/, "Their total for the day: ¥324");
    await choose("Dish", "Soup · Jun 1, 2026");
    await taps("Save", "Back", /Salad/, /Onion/);
    expectText(/^Same purchase as in Soup/);
    await type({
      Buyer: "Ben",
      Ingredient: "Red onion",
      "Price paid": "400",
      "Amount bought": "4pcs",
    });
    await tap("Save");
    const both = { name: "Red onion", priceYen: 400, purchasedQty: 4, unit: "pcs", buyerId: "p1" };
    expect(stored("ingredients")).toMatchObject([
      { ...both, usedQty: 2 },
      { ...both, usedQty: 1 },
    ]);
  });

  test("costs no more when it proves to have held 2", async () => {
    await type({ "Amount bought": "2" });
    await taps("Save", "Share the purchase");
    expect(stored("ingredients")).toMatchObject(Array(2).fill({ purchasedQty: 2, usedQty: 1 }));
    expect(usedCostYen(stored("ingredients"))).toBe(324);
  });

  test("can be made two purchases, which stay apart", async () => {
    await taps("Separate", "Save", "Back", /Salad/, /Onion/);
    expectNoText(/^Same purchase/);
    await type({ "Price paid": "300" });
    await tap("Save");
    expect(stored("ingredients").map((row) => row.priceYen)).toEqual([324, 300]);
  });
});

test("picking a leftover links the rows, until the name becomes another food's", async () => {
  await openNewRow();
  await type({ Ingredient: "on" });
  await tap(/2 pcs left from Curry · Aki/);
  expect(texts()).toEqual(["Aki", "500", "5", "2", "pcs"]);
  expectText(LINKED);
  await type({ Ingredient: "Leek" });
  expect(texts()).toEqual(["Ben", "", "", "", ""]);
  expectNoText(LINKED);
});

test.each([
  ["Share the purchase", 258],
  ["Another pack for ¥258", 516],
])("where none is left, Save asks: %s", async (answer, costYen) => {
  await openNewRow();
  await type({ Ingredient: "roux" });
  await taps(/None left from Curry/, "Save");
  expect(added()).toEqual([]);
  await tap(answer);
  expect(added()).toHaveLength(1);
  expect(usedCostYen(stored("ingredients").filter(({ name }) => name === "Roux"))).toBe(costYen);
});

describe("a second pack of ¥98 tofu, at 8% tax", () => {
  const tofu = { name: "Tofu", buyer: "Aki", priceYen: 105, preTaxYen: 98, taxPercent: 8 };
  beforeEach(async () => {
    await openApp(
      "/ingredient?dishId=d1",
      storeOf(
        ["Aki"],
        [
          { name: "Nabe", ingredients: [tofu] },
          { name: "Soup" },
          { name: "Mapo", date: "2026-01-10", ingredients: [{ ...tofu, name: "Silken tofu" }] },
        ],
      ),
    );
    await type({ Ingredient: "to" });
    await tap(/None left/);
  });

  test.each([
    ["as another pack", ["Save and add another", "Another pack for ¥106"]],
    ["separated at once", ["Separate", "Save and add another"]],
    [
      "separated later",
      ["Save", "Share the purchase", /Tofu/, "Separate", "Save", "Add ingredient"],
    ],
  ])("ends on the receipt's total: %s", async (_, buttons) => {
    await taps(...buttons);
    expectText("Their total for the day: ¥211");
    await type({ Ingredient: "Leek", "Price paid": "155" });
    expectText("Their total for the day: ¥379");
  });

  test("stays separate, and is taxed once, when a suggestion is then picked", async () => {
    await taps("Save", "Share the purchase", /Tofu/, "Separate");
    await type({ Ingredient: "silk" });
    await taps(/Silken tofu/, "Save");
    expect(stored("ingredients").at(0)).toMatchObject({ name: "Tofu", priceYen: 105 });
    expect(stored("ingredients").at(-1)).toMatchObject({ name: "Silken tofu", priceYen: 106 });
  });

  test("keeps a typed price when it is separated", async () => {
    await type({ "Price paid": "105円" });
    await taps("Separate", "Save");
    expect(stored("ingredients").at(-1)).toMatchObject({ dishId: "d1", priceYen: 105 });
  });
});

test("a row typed out in full links if it fits, and is a second pack if not", async () => {
  await openNewRow();
  await type({ Ingredient: "Roux", "Price paid": "258" });
  expectNoText(/more than was bought|^Same purchase/);
  await tap("Save and add another");
  await type({
    Buyer: "Aki",
    Ingredient: "Onion",
    "Price paid": "500",
    "Amount bought": "5",
    "Amount used": "1",
  });
  expectText(LINKED);
  await tap("Save");
  expect(added().map(({ purchaseId, unit }) => [purchaseId, unit])).toEqual([
    [undefined, ""],
    ["i2-0", "pcs"],
  ]);
});

test("an old ingredient comes back with the amount used then, and a second pick leaves none of the first", async () => {
  await openNewRow();
  await type({ Ingredient: "on" });
  await tap(/Onion/);
  await type({ Ingredient: "ＬＯＵ" });
  await tap(/Flour/);
  expect(texts()).toEqual(["Ben", "400", "1000", "200", "g"]);
  await type({ Ingredient: "ro" });
  await tap(/Roux/);
  expect(texts()).toEqual(["Ben", "258", "1", "", ""]);
});

test("a pick never replaces what was typed, unless told to", async () => {
  await openNewRow();
  await type({ Buyer: "Chie", "Price paid": "120", "Amount bought": "2", Ingredient: "fl" });
  await tap(/Flour/);
  await type({ Ingredient: "on" });
  await taps(/Onion/, "Keep what I typed");
  expect(texts()).toEqual(["Chie", "120", "2", "", ""]);
  expectNoText(LINKED);
  await type({ Ingredient: "on" });
  await taps(/Onion/, "Use that purchase");
  expect(texts()).toEqual(["Aki", "500", "5", "2", "pcs"]);
});

test("exact matches and leftovers come first, also past midnight", async () => {
  const pork = (name, priceYen, usedQty) => ({
    name,
    buyer: "Aki",
    priceYen,
    purchasedQty: 300,
    usedQty,
    unit: "g",
  });
  const ingredients = [
    pork("Minced pork", 1, 200),
    pork("Pork", 2, 300),
    ...[3, 4, 5].map((yen) => pork(`Pork ${yen}`, yen, 300)),
  ];
  await openApp(
    "/ingredient?dishId=d1",
    storeOf(
      ["Aki"],
      [
        { name: "Curry", ingredients },
        { name: "Ramen", date: "2026-03-15" },
      ],
    ),
  );
  await type({ Ingredient: "pork" });
  const [first, second] = within(screen.getByLabelText("Suggestions")).getAllByRole("button");
  expect(first).toHaveTextContent(/^Pork¥2None left/);
  expect(second).toHaveTextContent(/^Minced pork¥1100 g left/);
});
