import { screen, within } from "@testing-library/react-native";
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
  textOf,
  transfers,
  type,
} from "../support/app";
import { devices, stored } from "../support/devices";

const THREE = storeOfSpending({ Aki: 1000, Ben: null, Chie: null });
const dish = (name, buyer, priceYen, date) => ({ name, date, ingredients: [{ buyer, priceYen }] });
const WITH_BEER = storeOf(
  ["Aki", "Ben", "Chie"],
  [dish("Curry", "Aki", 3000), dish("Beer", "Ben", 1200)],
);
const shares = () =>
  screen.getAllByTestId("participant").map((row) => textOf(within(row).getByText(/^¥/)));

test("one tap ticks a day, which folds, and Calculate says when no dish is ticked", async () => {
  const dishes = [{ name: "Bread", date: "2026-01-10" }, { name: "Curry" }, { name: "Salad" }];
  await openApp("/calculate", storeOf([], dishes));
  await tap("Calculate");
  expectText("Tick at least one dish");
  await tap(/Mar 14, 2026/, "checkbox");
  expectNoText("Tick at least one dish");
  expectNoText("Curry");
  await tap("Dishes of Mar 14, 2026");
  expect(checkbox(/Curry/)).toBeChecked();
  expect(checkbox(/Jan 10, 2026/)).not.toBeChecked();
  await tap(/Salad/, "checkbox");
  expect(checkbox(/Mar 14, 2026/)).toBePartiallyChecked();
});

test("buyers are listed and fixed; others come and go in one tap, in any order", async () => {
  await openApp("/calculate", THREE);
  await tap(/Curry/, "checkbox");
  expect(field("Ratio for Aki")).toHaveDisplayValue("1");
  expect(screen.queryByRole("checkbox", { name: "Aki" })).toBeNull();
  await tap("Chie", "checkbox");
  expect(shares()).toEqual(["¥500", "¥500"]);
  await tap("Chie", "checkbox");
  expect(shares()).toEqual(["¥1,000"]);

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
  expect(shares()).toEqual(["¥400", "¥200", "¥400"]);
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
  expect(screen.getByTestId("footer")).toHaveTextContent(/^Rounding costs A ¥3,413.*Calculate$/);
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
  await taps("Save", "Back", /Changed since its bill/, "Calculate again", "Calculate");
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

test("an old tick is in view under any number of newer dishes, and a further day is asked about", async () => {
  const newer = Array.from({ length: 12 }, (_, index) =>
    dish(`Dish ${index}`, "Aki", 2000, `2026-04-${10 + index}`),
  );
  await openApp("/calculate", {
    ...setUp(THREE),
    ...storeOf(["Aki"], [dish("Curry", "Aki", 1000), ...newer]),
  });
  await tap(/Apr 21/, "checkbox");
  expectText("Add Apr 21, 2026 to this bill?", /discards the unsaved .* for Mar 14, 2026/);
  await tap("Cancel");
  expect(checkbox(/Mar 14/)).toBeChecked();
  await tap(/Apr 21/, "checkbox");
  await tap("Start a new bill");
  expect(shares()).toEqual(["¥2,000"]);
});

test("a dish is skipped from its own row or from the person's, and cannot be skipped by all", async () => {
  await openApp("/calculate", setUp(WITH_BEER));
  await taps(/^Dishes of/, "Who had Beer");
  await tap("Chie had Beer", "checkbox");
  await tap("Who had Beer");
  expectText("Not Chie", "Skipped Beer", "2 dishes · 1 person skips a dish");
  expect(shares()).toEqual(["¥1,600", "¥1,600", "¥1,000"]);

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
  expectText("¥1,400 · with Ben");
  await tap("Calculate");
  expect(transfers()).toEqual(["Ben pays Aki ¥1,600"]);
});

test("a dish can be split equally, whatever the ratios", async () => {
  await openApp(
    "/calculate",
    setUp(WITH_BEER, 1, (index) => index === 2 && { ratioText: "0.5" }),
  );
  await taps(/^Dishes of/, "Who had Curry");
  await tap("Split equally", "switch");
  expect(shares()).toEqual(["¥1,480", "¥1,480", "¥1,240"]);
  await tap("Calculate");
  expectText("Split equally: ¥1,000 a person");
});

test("of a long roster a dozen are offered, and part of a name finds the others", async () => {
  const names = Array.from({ length: 30 }, (_, index) => `Guest ${index}`);
  await setUpEveryone(
    storeOf([...names, "Mio Sato", "Ken Sato"], [dish("Curry", "Guest 0", 1400)]),
  );
  expect(shares()).toHaveLength(13);
  await type({ "Add someone new": "sat" });
  expect(screen.getByLabelText("Matching people")).toHaveTextContent("Mio SatoKen Sato");
  await tap("Ken Sato");
  expect([shares(), stored("participants").length]).toEqual([Array(14).fill("¥100"), 32]);
});

test("dishes beyond the latest are ticked on a screen of their own", async () => {
  const dishes = Array.from({ length: 8 }, (_, index) =>
    dish(`Dish ${index}`, "Aki", 100, `2026-04-1${index}`),
  );
  await openApp("/calculate", storeOf(["Aki"], dishes));
  expectNoText("Dish 0");
  await taps("Show all 8 dishes", "Tick all");
  expectText("8 dishes · ¥800");
  await tap("Done");
  expectText("Also ticked: 4 dishes of Apr 10, 2026 – Apr 13, 2026");
});

test("Start over asks first", async () => {
  await openApp("/calculate", setUp(THREE));
  await taps("Start over", "Cancel");
  expect(shares()).toHaveLength(3);
  await taps("Start over", "Discard");
  expect(checkbox(/Curry/)).not.toBeChecked();
  expect(screen.queryAllByTestId("participant")).toEqual([]);
});
