import { screen } from "@testing-library/react-native";
import { resultPath, storeOf, storeOfSpending } from "../party";
import {
  button,
  choose,
  doubleTap,
  expectNoText,
  expectText,
  field,
  openApp,
  personRow,
  restartApp,
  setUpEveryone,
  tap,
  transfers,
  type,
} from "./support/app";
import { devices, stored } from "./support/devices";

const THREE = storeOfSpending({ Aki: 1000, Ben: null, Chie: null });
const checkbox = (name) => screen.getByRole("checkbox", { name });

describe("Calculation setup", () => {
  test("one tap ticks a day, and Calculate says when no dish is ticked", async () => {
    const dishes = [{ name: "Bread", date: "2026-01-10" }, { name: "Curry" }, { name: "Salad" }];
    await openApp("/calculate", storeOf([], dishes));
    await tap("Calculate");
    expectText("Tick at least one dish");
    await tap(/Mar 14, 2026/, "checkbox");
    expectNoText("Tick at least one dish");
    expect(checkbox(/Curry/)).toBeChecked();
    expect(checkbox(/Bread/)).not.toBeChecked();
    await tap(/Salad/, "checkbox");
    expect(checkbox(/Mar 14, 2026/)).toBePartiallyChecked();
  });

  test("buyers are listed and fixed; others are added and taken out in one tap", async () => {
    await openApp("/calculate", THREE);
    await tap(/Curry/, "checkbox");
    expect(field("Ratio for Aki")).toHaveDisplayValue("1");
    expect(screen.queryByRole("button", { name: "Remove Aki" })).toBeNull();
    expectText("1 dish · 1 of 3 people");
    await tap("Add Chie");
    expectText("¥500 · 50%");
    await tap("Remove Chie");
    expectText("¥1,000 · 100%");
  });

  test("a name that was typed but not added is not forgotten", async () => {
    await setUpEveryone(THREE);
    await type({ "Add someone new": "Dai" });
    await tap("Calculate");
    expectText("Tap Add to include Dai, or clear that name");
  });

  test("the stepper runs from 0 to 99 by halves, and shares follow", async () => {
    await setUpEveryone(THREE);
    await tap("Lower ratio for Ben");
    expectText("¥200 · 20%", "¥400 · 40%", /2\.5, and 0 means “didn't eat”/);
    await tap("Lower ratio for Ben");
    expect(button("Lower ratio for Ben")).toBeDisabled();
    await type({ "Ratio for Ben": "98,5" });
    await tap("Raise ratio for Ben");
    expect(field("Ratio for Ben")).toHaveDisplayValue("99");
    expect(button("Raise ratio for Ben")).toBeDisabled();
    await type({ "Ratio for Ben": "1.3" });
    await tap("Calculate");
    expectText("Use a ratio from 0 to 99, in steps of 0.5", "Check the ratio for Ben");
  });

  test("the unit's effect shows first, with a gentler unit, and the choice is remembered", async () => {
    const guests = Object.fromEntries([..."BCDEFGH"].map((name) => [name, null]));
    await setUpEveryone(storeOfSpending({ A: 3200, ...guests }));
    await choose("Rounding unit", "¥1,000");
    expectText("Rounding moves A most: ¥2,800 worse off. At ¥500, the most is ¥400.");
    await tap("Round to ¥500 instead");
    await restartApp("/calculate");
    await tap(/Curry/, "checkbox");
    await tap("Calculate");
    expectText("¥500");
    expect(stored("settings")).toEqual({ lastRoundingUnit: 500 });
  });

  test("coming back from Result keeps every choice", async () => {
    await setUpEveryone(THREE);
    await tap("Raise ratio for Ben");
    await tap("Remove Chie");
    await choose("Rounding unit", "¥500");
    for (const name of ["Calculate", "Back", "Back", "Calculate", "Calculate"]) await tap(name);
    expect(transfers()).toEqual(["Ben pays Aki ¥500"]);
  });

  test("after a save the next setup is blank, marks the dish, and offers the last ratios", async () => {
    await setUpEveryone(THREE);
    await tap("Raise ratio for Ben");
    await tap("Remove Chie");
    for (const name of ["Calculate", "Save calculation", "Back", "Back", "Calculate"])
      await tap(name);
    expect(checkbox(/In a saved calculation/)).not.toBeChecked();
    await tap("Use last ratios");
    expect(field("Ratio for Ben")).toHaveDisplayValue("1.5");
    expect(button("Add Chie")).toBeOnTheScreen();
  });

  test("the order of ticking people changes nothing", async () => {
    await openApp("/calculate", THREE);
    for (const name of ["Add Chie", "Add Ben"]) await tap(name);
    await tap(/Curry/, "checkbox");
    await choose("Rounding unit", "¥50");
    await tap("Calculate");
    expect(transfers()).toEqual(["Ben pays Aki ¥350", "Chie pays Aki ¥300"]);
  });
});

describe("Result", () => {
  test("it shows the totals, and each person's figures with what rounding did", async () => {
    const store = storeOfSpending({ Aki: 1000, Ben: null, Chie: null, Dai: null });
    await openApp(resultPath(store, 50, [1, 1, 1, 0]), store);
    expectText("¥1,000", "3", "¥50", "Not shared evenly yet");
    expect(personRow(0)).toHaveTextContent(
      "Akireceives ¥650Ratio 1Paid ¥1,000Fair share ¥333¥17 worse off from rounding",
    );
    expect(personRow(2)).toHaveTextContent(/pays ¥300.*¥33 better off from rounding/);
    expect(personRow(3)).toHaveTextContent("Daieven ¥0Ratio 0Paid ¥0Fair share ¥0");
    expect(screen.getAllByTestId("bar", { includeHiddenElements: true })).toHaveLength(4);
  });

  test("tapping a person shows where their paid comes from", async () => {
    const ingredients = [
      { name: "Onion", buyer: "Aki", priceYen: 300, purchasedQty: 3, usedQty: 2 },
    ];
    const store = storeOf(["Aki", "Ben"], [{ name: "Curry", ingredients }]);
    await openApp(resultPath(store, 1), store);
    await tap(/^Aki/);
    expect(personRow(0)).toHaveTextContent(
      /Curry¥200Onion: 2 of 3, bought for ¥300¥200Leftovers stay with the buyer/,
    );
  });

  test.each([
    [{ Aki: 0, Ben: null }, "Nothing to settle"],
    [{ Aki: 500 }, "Only one participant"],
    [{ Aki: 500, Ben: 500 }, "Already shared evenly"],
    [{ Aki: 520, Ben: 480 }, "Rounded away"],
  ])("%j has no transfers: %s", async (spending, verdict) => {
    const store = storeOfSpending(spending);
    await openApp(resultPath(store, 100), store);
    expectText(verdict);
    expect(transfers()).toEqual([]);
  });

  test("Save calculation stores one entry, after a failure and however often it is tapped", async () => {
    await openApp(resultPath(THREE, 1), THREE);
    devices.storage.failNextWrite();
    await tap("Save calculation");
    expectText("Couldn't save, try again");
    await doubleTap("Save calculation");
    await restartApp(resultPath(THREE, 1));
    await tap("Saved");
    expect(stored("calculations")).toHaveLength(1);
  });

  test("a saved entry is read-only, and outlives renames, edits and deletions", async () => {
    await openApp(resultPath(THREE, 50), THREE);
    await tap("Save calculation");
    await restartApp("/participants");
    for (const name of ["Delete Chie", "Delete", "Rename Aki"]) await tap(name);
    await type({ "New name for Aki": "Akiko" });
    await tap("Save");
    await restartApp("/ingredient?id=i0-0");
    await type({ "Price paid": "5" });
    await tap("Save");
    await tap("Edit dish");
    await type({ "Dish name": "Stew" });
    await tap("Save");

    await restartApp("/history");
    await tap(/Curry/);
    expect(transfers()).toEqual(["Ben pays Aki ¥350", "Chie pays Aki ¥300"]);
    expect(screen.queryByRole("button", { name: /^Save calculation|^Aki/ })).toBeNull();
  });
});
