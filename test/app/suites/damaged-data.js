import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import version1 from "../../fixtures/store-v1.json";
import { partyAt100, sentenceOf, setUp, storeOf, storeOfSpending } from "../../party";
import {
  expectNoText,
  expectText,
  openApp,
  restartApp,
  tap,
  taps,
  transfers,
  type,
} from "../support/app";
import { devices, seed, stored } from "../support/devices";

const BILL = setUp(storeOfSpending({ A: 3000, B: 6000, C: 900 }));
const WRONG_PRICE = {
  ...BILL,
  ingredients: BILL.ingredients.map((row) =>
    row.buyerId === "p1" ? { ...row, name: "Beef", priceYen: "6000" } : row,
  ),
};

test("a format 1 store opens whole", async () => {
  await openApp("/history", version1);
  await tap(/餃子/);
  expectNoText(/Couldn't read/);
  expect(transfers().sort()).toEqual(partyAt100.transfers.map(sentenceOf).sort());
});

test("the warning says what to retype, and stays through saves and restarts until dismissed", async () => {
  await openApp("/ingredient?dishId=d0", WRONG_PRICE);
  await type({ Ingredient: "Salt", "Price paid": "100" });
  await tap("Save");
  await restartApp();
  expectText(/^Couldn't read some ingredients/, "Beef · Curry · B · ¥6,000");
  await tap("Dismiss");
  await restartApp();
  expectNoText(/Couldn't read/);
});

test("every way of passing the bill on asks first", async () => {
  await openApp("/result", WRONG_PRICE);
  for (const name of ["Save image", "Share", "Copy as text", "Save calculation"]) {
    await tap(name);
    expectText("This bill may be incomplete");
    await tap("Cancel");
  }
  expect(
    [
      devices.photos.saved,
      devices.photos.shared,
      setStringAsync.mock.calls,
      stored("calculations"),
    ].flat(),
  ).toEqual([]);
  await taps("Save image", "Continue anyway");
  expect(devices.photos.saved).toHaveLength(1);
});

test.each([
  ["dishes", "/"],
  ["dishes", `/dish?id=${version1.dishes[0].id}`],
  ["ingredients", `/dish?id=${version1.dishes[0].id}`],
  ["participants", "/participants"],
  ["calculations", "/history"],
  ["settings", "/calculate"],
])("unreadable %s are not called absent at %s", async (key, link) => {
  await openApp(link, { ...version1, [key]: "{oops" });
  expectText(new RegExp(`^Couldn't read .*${key}`));
  expectNoText(/^No .* yet$|deleted|is gone/);
});

describe("with A's beef and B's rice in a curry, and B's beer", () => {
  const PARTY = setUp(
    storeOf(
      [..."ABC"],
      [
        {
          name: "Curry",
          ingredients: [
            { name: "Beef", buyer: "A", priceYen: 3000 },
            { buyer: "B", priceYen: 600 },
          ],
        },
        { name: "Drinks", ingredients: [{ name: "Beer", buyer: "B", priceYen: 1200 }] },
      ],
    ),
  );
  const spoil = (records, ...places) =>
    records.map((record, place) =>
      places.includes(place) ? { ...record, createdAt: 0, updatedAt: 0 } : record,
    );

  test("a dismissal covers only what was shown", async () => {
    await openApp("/", { ...PARTY, ingredients: spoil(PARTY.ingredients, 2) });
    await tap("Dismiss");
    seed({ ingredients: spoil(PARTY.ingredients, 0, 2) });
    await restartApp("/result");
    expectText("Beef · Curry · A · ¥3,000");
    expectNoText(/^Beer ·/);
    await restartApp("/dish?id=d1");
    expectNoText(/Couldn't read/);
  });

  test("an unreadable buyer is listed, cannot be entered twice, and can be renamed", async () => {
    await openApp("/participants", { ...PARTY, participants: spoil(PARTY.participants, 0) });
    await type({ Name: "A" });
    await tap("Add");
    expectText("A is already a participant");
    await tap("Rename A");
    await type({ "New name for A": "Aki" });
    await tap("Save");
    await restartApp("/result");
    expect(transfers()).toEqual(["C pays Aki ¥1,400", "C pays B ¥200"]);
  });

  test("an unreadable dish shows its rows, and can be renamed", async () => {
    await openApp("/", { ...PARTY, dishes: spoil(PARTY.dishes, 0) });
    await tap(/^Curry/);
    expectText("Beef", "¥3,600");
    await tap("Edit dish");
    await type({ "Dish name": "Stew" });
    await tap("Save");
    expect(stored("dishes")[1]).toMatchObject({ id: "d0", name: "Stew", date: "2026-03-14" });
  });

  test("an unreadable calculation is named in History, and doubts only its own bill", async () => {
    await openApp("/result", PARTY);
    await taps(
      "Save calculation",
      "Calculate again",
      "Raise ratio for C",
      "Calculate",
      "Save calculation",
    );
    const [first, second] = stored("calculations");
    for (const [billId, isDoubtful] of [
      ["other", false],
      [first.billId, true],
    ]) {
      seed({ calculations: [first, { ...second, billId, lines: 0 }] });
      await restartApp();
      expectNoText(/Couldn't read/);
      await tap("History");
      expectText("The bill for Mar 14, 2026");
      await taps(/Curry/, "Copy as text");
      expectText(isDoubtful ? "This bill may be incomplete" : "Copied");
    }
  });

  test("a read that throws has nothing to dismiss", async () => {
    devices.storage.unreadableKeys.add("ingredients");
    await openApp("/", PARTY);
    expectText(/Restart the app to try again/);
    expectNoText("Dismiss");
  });
});

test("data of a newer format says so, and refuses changes", async () => {
  await openApp("/participants", { ...version1, formatVersion: 4 });
  expectText(/saved by a newer version/);
  await type({ Name: "Aki" });
  await tap("Add");
  expectText("Update the app to make changes");
});

test("every screen opens on all that a stop between two writes can leave behind", async () => {
  const { participants, ingredients } = BILL;
  const leftovers = {
    ...BILL,
    participants: [...participants, { ...participants[0], id: "new", name: "Buyer without a row" }],
    ingredients: [
      ...ingredients,
      { ...ingredients[0], id: "orphan", dishId: "deleted", purchaseId: "i0-0" },
    ],
    calculations: version1.calculations,
    restoring: {
      undo: { calculations: null },
      last: { key: "ingredients", index: 8, character: "x" },
    },
  };
  for (const [link, text] of [
    ["/history", "No saved calculations yet"],
    ["/", "¥9,900"],
    ["/participants", "Buyer without a row"],
    ["/dish?id=d0", "¥9,900"],
    ["/ingredient?id=i0-0", "Used cost = ¥3,000 × 1 ÷ 1"],
    ["/ingredient?id=orphan", "This ingredient is gone"],
    ["/calculate", "¥9,900"],
    ["/result", "¥9,900"],
  ]) {
    await openApp(link, leftovers);
    expectText(text);
    expectNoText(/Couldn't read|more than was bought/);
    screen.unmount();
  }
});
