import { screen } from "@testing-library/react-native";
import { setUp, storeOf } from "../../party";
import {
  button,
  checkbox,
  choose,
  copied,
  doubleTap,
  expectText,
  openApp,
  restartApp,
  resultLine,
  tap,
  taps,
  transfers,
  type,
} from "../support/app";
import { devices, seed, stored } from "../support/devices";

const dish = (name, priceYen, date) => ({ name, date, ingredients: [{ buyer: "A", priceYen }] });
const storeWith = (...dishes) => storeOf([..."ABCD"], dishes);
const CURRY = dish("Curry", 4000);

async function saveBill(dishes = [CURRY], choicesOf = undefined) {
  await openApp("/result", setUp(storeWith(...dishes), 1, choicesOf));
  await tap("Save calculation");
}

async function restartWith(dishes, link) {
  seed(storeWith(...dishes));
  await restartApp(link);
}

async function payOther(from, amount) {
  await tap("Other amount");
  await choose("From", from);
  await type({ Amount: amount });
  await doubleTap("Save");
}

test("a correction is sent, a first amount is paid after it, and the first version is marked", async () => {
  await saveBill();
  await restartWith([dish("Curry", 6000)], "/history");
  await tap("Changed since its bill: calculate again");
  expectText("Correcting the Mar 14, 2026 bill");
  await tap("Calculate");
  expect(await copied()).toMatch(/Corrected .*\nWhat changed: Curry up ¥2,000\./);
  await tap("Payments");
  await payOther("C", "１，０００円");
  await taps("Back", "Save image");
  expect(transfers()).toEqual(["B pays A ¥1,500", "C pays A ¥500", "D pays A ¥1,500"]);
  expect(resultLine(2)).toHaveTextContent("Already paid ¥1,000 · paysC¥0¥1,500¥500");

  await taps(/^Saved /, "Save image");
  expect(await copied()).toMatch(/^Replaced by a correction on .*C pays A ¥1,000/s);
  expect(devices.photos.saved.map(({ name }) => name)).toEqual([
    "cost-split-2026-03-14-v2",
    "cost-split-2026-03-14-v1-replaced",
  ]);
  await taps("Back", "Back");
  expect(button(/Mar 14, 2026/)).toHaveTextContent("Mar 14, 2026¥6,000¥3,500 still owed");
});

test("Mark as paid takes one tap, records nothing if the write fails, and can be undone", async () => {
  const markB = "Mark as paid: ¥1,000 from B to A";
  await saveBill();
  await tap("Payments");
  devices.storage.failNextWrite();
  await tap(markB);
  expectText("Couldn't save, try again", "¥3,000");
  await doubleTap(markB);
  expect(stored("payments")).toMatchObject([{ billId: "b0", fromId: "p1", amountYen: 1000 }]);
  await taps(/^Undo/, "Back", "Back");
  expect(button(/Mar 14, 2026/)).toHaveTextContent(/Open the bill$/);
});

test.each([
  ["A", "100", "Choose someone other than the payer"],
  ["Choose…", "100", "Choose a person"],
  ["B", "0", "Enter whole yen, from ¥1 to ¥9,999,999"],
  ["B", "10.5", "Enter whole yen, from ¥1 to ¥9,999,999"],
])("a payment from %s of %s is refused", async (from, amount, message) => {
  await saveBill();
  await tap("Payments");
  await payOther(from, amount);
  expectText(message);
  expect(stored("payments")).toEqual([]);
});

test("a correction lists the payments first, and Delete says that they go with the bill", async () => {
  await saveBill();
  await taps("Calculate again", "Payments");
  await payOther("B", "5000");
  await tap("Back");
  expect(screen.getByTestId("payments")).toHaveTextContent(/B paid A¥5,000$/);
  await taps("Raise ratio for B", "Calculate", "Save calculation", "Back", "History", /^Delete/);
  expectText("Its earlier version is deleted too.\nIts recorded payment is deleted too.");
  await tap("Delete");
  expect([stored("calculations"), stored("payments")]).toEqual([[], []]);
});

test("a billed dish is asked about, passed over with its day, and marked if charged again", async () => {
  await saveBill();
  await restartWith([CURRY, dish("Cake", 600)], "/calculate");
  await tap(/Curry/, "checkbox");
  expectText(/charged for Curry already. You can correct the ¥4,000 bill for Mar 14, 2026/);
  await tap("Correct that bill");
  expectText("Correcting the Mar 14, 2026 bill");

  await taps("Back", "Calculate");
  await tap(/Mar 14/, "checkbox");
  expectText("1 dish is left out, as it is in another bill");
  expect(checkbox(/Mar 14/)).toHaveTextContent("Mar 14, 2026¥6001 of 2 dishes");
  await tap(/Mar 14/, "checkbox");
  expect(checkbox(/Cake/)).not.toBeChecked();
  await tap(/Curry/, "checkbox");
  await taps("Charge it again", "Calculate", "Save calculation", "Back", "History");
  expect(screen.getAllByText("Curry (also in another bill)")).toHaveLength(2);
});

test("Calculate again names a deleted dish and a deleted guest before it goes on", async () => {
  await saveBill([CURRY, dish("Cake", 600)]);
  seed(storeOf([..."ABC"], [CURRY]));
  await restartApp();
  await taps(/Open the bill/, "Calculate again");
  expectText("D (deleted)", "Deleted since this bill was saved: Cake");
  await tap("Calculate");
  expectText(
    "The ¥600 for Cake (deleted) comes off the bill.\nD has been deleted, but is still charged.",
  );
  await tap("Cancel");
  await type({ "Add someone new": "D" });
  await taps("Add", "Calculate", "Correct this bill");
  expect(transfers()).toEqual([..."BCD"].map((name) => `${name} pays A ¥1,000`));
});

test("Use last ratios says who skipped a dish of that name, and skips it again in one tap", async () => {
  const drinks = dish("Drinks", 1200);
  await saveBill([drinks], (index) => index === 3 && { skippedDishIds: ["d0"] });
  await restartWith([drinks, dish("drinks", 900, "2026-04-11")], "/calculate");
  await tap(/Apr 11/, "checkbox");
  await tap("Use last ratios");
  expectText("Last time, D skipped drinks.");
  await taps("Skip it again", "Calculate");
  expect(transfers()).toEqual(["B pays A ¥300", "C pays A ¥300"]);
});
