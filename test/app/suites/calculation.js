import { screen } from "@testing-library/react-native";
import { setUp, storeOf, storeOfSpending } from "../../party";
import {
  button,
  checkbox,
  choose,
  expectNoText,
  expectText,
  field,
  openApp,
  restartApp,
  setUpEveryone,
  tap,
  taps,
  transfers,
  type,
} from "../support/app";
import { devices, seed, stored } from "../support/devices";

const THREE = storeOfSpending({ Aki: 1000, Ben: null, Chie: null });
const dish = (name, buyer, priceYen, date) => ({ name, date, ingredients: [{ buyer, priceYen }] });
const WITH_BEER = storeOf(
  ["Aki", "Ben", "Chie"],
  [dish("Curry", "Aki", 3000), dish("Beer", "Ben", 1200)],
);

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

test("buyers are listed and fixed; others come and go in one tap, in any order", async () => {
  await openApp("/calculate", THREE);
  await tap(/Curry/, "checkbox");
  expect(field("Ratio for Aki")).toHaveDisplayValue("1");
  expect(screen.queryByRole("checkbox", { name: "Aki" })).toBeNull();
  await tap("Chie", "checkbox");
  expectText("¥500 · 50%");
  await tap("Chie", "checkbox");
  expectText("¥1,000 · 100%");

  for (const name of ["Chie", "Ben"]) await tap(name, "checkbox");
  await choose("Rounding unit", "¥50");
  await tap("Calculate");
  expect(transfers()).toEqual(["Ben pays Aki ¥350", "Chie pays Aki ¥300"]);
});

test("a typed name is not forgotten, and one that is listed says so", async () => {
  await openApp("/calculate", setUp(THREE));
  await type({ "Add someone new": "ben" });
  await tap("Calculate");
  expectText("Tap Add to include ben, or clear that name");
  await tap("Add");
  expectText("Ben is already listed");
});

test("the stepper runs from 0 to 99 by halves, and shares follow", async () => {
  await openApp("/calculate", setUp(THREE));
  await tap("Lower ratio for Ben");
  expectText("¥200 · 20%", "¥400 · 40%", /0 means “didn't eat”/);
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

test("a remembered unit's warning stands beside Calculate, with a gentler unit", async () => {
  const guests = Object.fromEntries([..."BCDEFGH"].map((name) => [name, null]));
  await openApp("/calculate", setUp(storeOfSpending({ A: 3900, ...guests }), 1000));
  expect(screen.getByTestId("footer")).toHaveTextContent(
    /^Rounding costs A ¥3,413.*Rounding unit.*Calculate$/,
  );
  await tap("Round to ¥500");
  expect(stored("settings").lastRoundingUnit).toBe(500);
});

test("every choice outlasts a save, a restart and a corrected price", async () => {
  await setUpEveryone(THREE);
  await tap("Raise ratio for Ben");
  await tap("Chie", "checkbox");
  await choose("Rounding unit", "¥500");
  await taps("Calculate", "Save calculation");
  await restartApp("/ingredient?id=i0-0");
  await type({ "Price paid": "4000" });
  await taps("Save", "Back", "Calculate", "Calculate");
  expect(transfers()).toEqual(["Ben pays Aki ¥2,500"]);
});

test("a choice that could not be stored says so, and still counts", async () => {
  await openApp("/calculate", setUp(THREE));
  devices.storage.failNextWrite();
  await tap("Chie", "checkbox");
  expectText("Couldn't save, try again");
  await tap("Calculate");
  expect(transfers()).toEqual(["Ben pays Aki ¥500"]);
});

test("a week after Save image, only the new day is charged, and the old one folds away", async () => {
  await openApp("/result", setUp(THREE));
  await tap("Save image");
  seed(
    storeOf(
      ["Aki", "Ben", "Chie"],
      [dish("Curry", "Aki", 1000), dish("Nabe", "Ben", 2000, "2026-03-21")],
    ),
  );
  await restartApp("/calculate");
  expect(checkbox(/Calculated/)).toHaveTextContent("Mar 14, 2026Calculated · 1 dish");
  await tap(/Mar 21, 2026/, "checkbox");
  expectText("1 dish · ¥2,000");
  expectNoText("Curry");
});

test("an old tick is in view under any number of newer dishes, and another party is asked about", async () => {
  const newer = Array.from({ length: 12 }, (_, index) =>
    dish(`Dish ${index}`, "Aki", 2000, `2026-04-${10 + index}`),
  );
  await openApp("/calculate", {
    ...setUp(THREE),
    ...storeOf(["Aki"], [dish("Curry", "Aki", 1000), ...newer]),
  });
  expect(checkbox(/Curry/)).toBeChecked();
  await taps("Calculate", "Back");
  await tap(/Dish 11/, "checkbox");
  await tap("New party");
  expectText("1 dish · ¥2,000");
});

test("a dish is skipped from its own row or from the person's, and cannot be skipped by all", async () => {
  await openApp("/calculate", setUp(WITH_BEER));
  await tap("Who had Beer");
  await tap("Chie had Beer", "checkbox");
  await tap("Who had Beer");
  expectText("Not Chie", "Skipped Beer", "¥1,000 · 24%", "¥1,600 · 38%");

  await tap(/^Aki/);
  await tap("Aki had Beer", "checkbox");
  expectText("Only Ben");
  await type({ "Ratio for Ben": "0" });
  await tap("Calculate");
  expectText("Nobody shares “Beer”. Say who had it, or untick it");
});

test("a household has one balance", async () => {
  await openApp("/calculate", setUp(WITH_BEER));
  await tap(/^Chie/);
  await choose("Chie pays with", "Ben");
  await tap(/^Chie(?! pays)/);
  expectText("Pays with Ben");
  await tap("Calculate");
  expect(transfers()).toEqual(["Ben pays Aki ¥1,600"]);
});

test("after a late receipt, Calculate again asks only for what is still owed", async () => {
  await openApp("/result", setUp(storeOfSpending({ Aki: 3200, Ben: null }), 100));
  await tap("Copy as text");
  seed({ ...storeOfSpending({ Aki: 4200, Ben: null }), settings: { lastRoundingUnit: 1000 } });
  await restartApp("/history");
  await taps(/¥3,200/, "Calculate again");
  expectNoText("Ben has paid Aki");
  await tap(/Has anyone paid already/);
  await tap(/Ben has paid Aki/, "checkbox");
  await taps("Calculate", "Save calculation");
  expect(transfers()).toEqual(["Ben pays Aki ¥500"]);
  expectText(/^Corrected .*, replacing ¥3,200$/);
  expect(screen.getByTestId("payments")).toHaveTextContent(/Ben has paid Aki¥1,600/);

  await restartApp("/history");
  expect(button(/¥4,200/)).toHaveTextContent(
    /^Mar 14, 2026¥4,200Curry2 people · Saved .*Correction$/,
  );
  expect(button(/¥3,200/)).toHaveTextContent(/Replaced by a later correction$/);
});

test("dishes beyond the latest are ticked on a screen of their own", async () => {
  const dishes = Array.from({ length: 8 }, (_, index) =>
    dish(`Dish ${index}`, "Aki", 100, `2026-04-1${index}`),
  );
  await openApp("/calculate", storeOf(["Aki"], dishes));
  expectNoText("Dish 0");
  await taps("Show all 8 dishes", "Tick all", "Done");
  expectText("Dish 0", "8 dishes · ¥800");
});

test("Start over asks first, unless History holds the choices", async () => {
  await openApp("/calculate", setUp(THREE));
  await tap("Start over");
  expectText("Discard the current setup?");
  await taps("Cancel", "Calculate", "Save calculation", "Back", "Start over");
  expectText("Every dish has been calculated.", "0 dishes · ¥0");
});
