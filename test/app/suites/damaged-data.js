import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import version1 from "../../fixtures/store-v1.json";
import { partyAt100, sentenceOf, setUp, storeOfSpending } from "../../party";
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
import { devices, stored } from "../support/devices";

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
  ["dishes", "/history"],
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

test("a buyer whose record is unreadable still counts in a settlement", async () => {
  const store = setUp(storeOfSpending({ Aki: 1000, Ben: 0 }));
  await openApp("/result", { ...store, participants: [{ id: "p0" }, store.participants[1]] });
  expect(transfers()).toEqual(["Ben pays ? (p0) ¥500"]);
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
