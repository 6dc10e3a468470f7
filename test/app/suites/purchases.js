import { usedCostYen } from "@splitter/core";
import { screen, within } from "@testing-library/react-native";
import { storeOf } from "../../party";
import {
  choose,
  expectNoText,
  expectText,
  focusedLabel,
  input,
  openApp,
  restartApp,
  tap,
  taps,
  type,
} from "../support/app";
import { stored } from "../support/devices";
import { added, openNewRow } from "../support/pantry";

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
    expectText(/^Same purchase as in Salad/, "Receipt ¥324");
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
    expectText(/Soup: 2 2\/3 of 4 pcs, ¥267.*Soup: 2 of 4 pcs, ¥200/s);
    await tap("Keep their amount");
    const both = { name: "Red onion", priceYen: 400, purchasedQty: 4, unit: "pcs", buyerId: "p1" };
    expect(stored("ingredients")).toMatchObject([
      { ...both, usedQty: 2 },
      { ...both, usedQty: 1 },
    ]);
  });

  test("costs no more when it proves to have held 2", async () => {
    await type({ "Amount bought": "2" });
    await taps("Save", "Keep their amount", "Share the purchase");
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

test("a picked leftover is a card, and what was typed comes back with Not this", async () => {
  await openNewRow();
  await type({ "Price paid": "120", Ingredient: "on" });
  await tap(/2 pcs left from Curry · Aki/);
  expectText("Aki bought 5 pcs for ¥500", "Used cost = ¥500 × 2 ÷ 5");
  expect(["Buyer", "Ingredient", "Unit"].map((label) => screen.queryByLabelText(label))).toEqual([
    null,
    null,
    null,
  ]);
  await tap("Not this");
  expect(["Buyer", "Ingredient", "Price paid"].map((label) => input(label).text)).toEqual([
    "Ben",
    "on",
    "120",
  ]);
});

test("a leftover's buyer is not taken for the next row's, also after a restart", async () => {
  await openNewRow();
  await type({ Ingredient: "on" });
  await taps(/2 pcs left/, "Save and add another");
  expect([input("Buyer").text, focusedLabel()]).toEqual(["Ben", "Ingredient"]);
  await restartApp("/ingredient?dishId=d0");
  expect(input("Buyer").text).toBe("Ben");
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

test("a row that is typed out like another dish's is asked about", async () => {
  await openNewRow();
  await type({
    Buyer: "Aki",
    Ingredient: "Onion",
    "Price paid": "500",
    "Amount bought": "5",
    "Amount used": "3",
  });
  await tap("Save");
  expectText(/Salad: 3 of 5 pcs, ¥300.In Curry, ¥300 becomes ¥200/s);
  await tap("Same purchase");
  expect(added()).toMatchObject([{ purchaseId: "i2-0", unit: "pcs" }]);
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
