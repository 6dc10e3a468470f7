import { fireEvent, screen } from "@testing-library/react-native";
import { setUp, storeOf, storeOfSpending } from "../../party";
import {
  button,
  choose,
  expectNoText,
  expectText,
  openApp,
  restartApp,
  resultLine,
  setUpEveryone,
  tap,
  transfers,
  type,
} from "../support/app";
import { devices, stored } from "../support/devices";

async function addOnionToNewDish() {
  await openApp();
  await tap("Add dish");
  await type({ "Dish name": "Curry" });
  await tap("Save");
  await tap("Add ingredient");
  await type({
    Ingredient: "Onion",
    "Amount bought": "3",
    "Amount used": "2",
    "Price paid": "300",
  });
}

test("1. Empty start", async () => {
  await openApp();
  expectText("No dishes yet");
  expect(button("Calculate")).toBeDisabled();
});

test("2. Used-cost preview", async () => {
  await addOnionToNewDish();
  expectText("Used cost = ¥300 × 2 ÷ 3", "¥200");
  await type({ Buyer: "A" });
  await tap("Save");
  expect(screen.getByTestId("dish-totals")).toHaveTextContent(/^Dish total¥200/);
});

test("3. Used amount too high", async () => {
  await addOnionToNewDish();
  await type({ "Amount used": "4" });
  expectText("Used amount can't exceed amount bought");
  expect(button("Save")).toBeDisabled();
});

test("4. Equal split", async () => {
  await setUpEveryone(storeOfSpending({ A: 1000, B: 0 }));
  await tap("Calculate");
  expect(transfers()).toEqual(["B pays A ¥500"]);
});

test("5. Weighted split", async () => {
  await setUpEveryone(storeOfSpending({ A: 7000, B: 0 }));
  await type({ "Ratio for A": "3", "Ratio for B": "4" });
  await tap("Calculate");
  expect(button(/^A · Ratio 3 · Paid ¥7,000 · Fair share ¥3,000/)).toHaveTextContent(/¥3,000/);
  expect(button(/^B · Ratio 4 · Paid ¥0 · Fair share ¥4,000/)).toHaveTextContent(/¥4,000/);
  expect(transfers()).toEqual(["B pays A ¥4,000"]);
});

test("6. Rounding", async () => {
  await setUpEveryone(storeOfSpending({ A: 1000, B: null, C: null }));
  await choose("Rounding unit", "¥50");
  await tap("Calculate");
  for (const [index, balance] of [/receives¥650$/, /pays¥350$/, /pays¥300$/].entries()) {
    expect(resultLine(index)).toHaveTextContent(balance);
  }
  expect(transfers()).toEqual(["B pays A ¥350", "C pays A ¥300"]);
});

test("7. Several dishes", async () => {
  const ingredients = [{ buyer: "A", priceYen: 600 }];
  await openApp(
    "/",
    storeOf(
      ["A"],
      [
        { name: "Curry", ingredients },
        { name: "Salad", ingredients },
      ],
    ),
  );
  await tap("Calculate");
  await tap(/Curry/, "checkbox");
  await tap(/Salad/, "checkbox");
  await type({ "Add someone new": "B" });
  await tap("Add");
  await tap("Calculate");
  expectText("¥1,200");
  expect(transfers()).toEqual(["B pays A ¥600"]);
});

test("8. All ratios zero", async () => {
  await setUpEveryone(storeOfSpending({ A: 1000, B: 0 }));
  await type({ "Ratio for A": "0", "Ratio for B": "0" });
  expectNoText("Give at least one person a share");
  await tap("Calculate");
  expectText("Give at least one person a share", "Calculation setup");
});

test("9. Saved calculation kept", async () => {
  await setUpEveryone(storeOfSpending({ A: 1000, B: 0 }));
  for (const name of ["Calculate", "Save calculation", "Back"]) await tap(name);
  fireEvent(button(/Curry/), "longPress");
  await tap("Delete");
  expect(stored("dishes")).toHaveLength(1);
  await tap("Delete");
  expect([stored("dishes"), stored("ingredients")]).toEqual([[], []]);
  await tap("History");
  await tap(/Curry \(deleted\)/);
  expectText("Curry (deleted)", "¥1,000");
  expect(transfers()).toEqual(["B pays A ¥500"]);
});

test("10. Image permission denied", async () => {
  const store = storeOfSpending({ A: 1000, B: 0 });
  devices.photos.permission = "denied";
  await openApp("/result", setUp(store, 1));
  await tap("Save image");
  expectText("Allow photo access in settings to save images");
  expect(devices.photos.shared).toHaveLength(1);
  expect(devices.photos.saved).toHaveLength(0);
});

test("11. Data persists", async () => {
  await addOnionToNewDish();
  await type({ Buyer: "Aki" });
  for (const name of ["Save", "Back", "Calculate"]) await tap(name);
  await tap(/Curry/, "checkbox");
  await tap("Calculate");
  await tap("Save calculation");

  await restartApp();
  expect(button(/Curry/)).toHaveTextContent(/1 ingredient¥200/);
  await tap("Participants");
  expectText("Aki");
  await tap("Back");
  await tap("History");
  expect(button(/Curry/)).toHaveTextContent(/¥200/);
});

test("12. Buyer cannot be deleted", async () => {
  await openApp("/participants", storeOfSpending({ A: 1000 }));
  await tap("Delete A");
  expectText("Can't delete A", /A is the buyer of 1 ingredient/);
  await tap("OK");
  expect(stored("participants")).toHaveLength(1);
});
