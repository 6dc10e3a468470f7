import { screen } from "@testing-library/react-native";
import { storeOf } from "../../party";
import {
  button,
  expectText,
  input,
  openApp,
  restartApp,
  tap,
  taps,
  textOf,
  type,
} from "../support/app";
import { devices, stored } from "../support/devices";

const cabbage = { name: "Cabbage", buyer: "Aki", priceYen: 400, purchasedQty: 2, purchaseId: "c" };
const STORE = storeOf(
  ["Aki", "Ben"],
  [
    {
      name: "Gyoza",
      ingredients: [
        { name: "Pork", buyer: "Aki", priceYen: 540, preTaxYen: 500, taxPercent: 8 },
        cabbage,
        { name: "Oil", buyer: "Ben", priceYen: 300 },
      ],
    },
    { name: "Salad", ingredients: [cabbage, { name: "Ham", buyer: "Aki", priceYen: 460 }] },
    {
      name: "Brunch",
      date: "2026-03-15",
      ingredients: [{ name: "Eggs", buyer: "Aki", priceYen: 9 }],
    },
  ],
);

const LINK = "/receipt?buyer=p0&date=2026-03-14";
const prices = () => stored("ingredients").map(({ priceYen }) => priceYen);
const UNMATCHED = [540, 400, 300, 400, 460, 9];
const lines = () => screen.getAllByTestId("receipt-line").map(textOf);

async function match(total) {
  await type({ "Printed total": total });
  await tap("Match the printed total");
}

test("it lists one buyer's day, each purchase once, and matches it in one write", async () => {
  await openApp("/dish?id=d1", STORE);
  await tap("Aki · ¥660 · Receipt");
  expect(lines()).toEqual(["PorkGyoza · 500 +8%¥540", "CabbageGyoza, Salad¥400", "HamSalad¥460"]);
  await type({ "Printed total": "1400-5%" });
  expectText("¥70 comes off these lines, in proportion.");
  const write = jest.spyOn(devices.storage, "set");
  await tap("Match the printed total");
  expect([prices(), write.mock.calls.length]).toEqual([[513, 380, 300, 380, 437, 9], 1]);

  await tap("Back");
  expect(button(/^Ham/)).toHaveTextContent(/¥23 off to match the receipt$/);
  await restartApp(LINK);
  expectText("These lines match the printed total.");
  await tap("Undo the match");
  expect(prices()).toEqual(UNMATCHED);
});

test("a second shop's lines are matched by themselves", async () => {
  await openApp(LINK, STORE);
  await tap("Ham", "checkbox");
  expectText("On another receipt");
  await match("893");
  await tap("Tick the other lines instead");
  await match("461");
  expect(prices()).toEqual([513, 380, 300, 380, 461, 9]);
});

test.each([
  ["1404", "Is a line missing?"],
  ["140", "Is ¥140 the right total?"],
  ["", "Enter the amount on the receipt"],
])("a total of %j changes nothing, and says: %s", async (total, message) => {
  await openApp(LINK, STORE);
  await match(total);
  expectText(message);
  expect(prices()).toEqual(UNMATCHED);
});

test("a line opened over a half-typed row leads back, and deleting it undoes the match", async () => {
  await openApp("/ingredient?dishId=d0", STORE);
  await type({ Ingredient: "Leek", "Price paid": "100" });
  await tap("Receipt ¥1,500");
  await match("1330");
  await taps(/^Ham/, "Delete");
  expectText(
    "This undoes the match to the receipt's printed total.",
    /In Gyoza, ¥703 becomes ¥740/,
  );
  await taps("Delete", "Back");
  expect([input("Ingredient").text, prices()]).toEqual(["Leek", [540, 400, 300, 400, 9]]);
});

test.each([
  ["Delete", 540],
  ["Delete, but keep those prices", 513],
])("deleting a dish with a matched line asks about the others: %s", async (answer, porkYen) => {
  await openApp(LINK, STORE);
  await match("1330");
  await restartApp("/dish?id=d1");
  await taps("Delete dish", answer);
  expect(prices()[0]).toBe(porkYen);
});
