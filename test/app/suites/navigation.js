import * as totals from "@splitter/app/features/dish-detail/totals-card";
import { act } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { storeOfSpending } from "../../party";
import { expectNoText, expectText, openApp, settleDown, tap, type } from "../support/app";

const STORE = storeOfSpending({ Aki: 1000, Ben: null });

test.each([
  ["/dish?id=gone", "This dish is gone"],
  ["/edit-dish?id=gone", "This dish is gone"],
  ["/ingredient?id=gone", "This ingredient is gone"],
  ["/ingredient?dishId=gone", "This dish is gone"],
  ["/saved?id=gone", "This bill is gone"],
  ["/calculate?bill=gone", "This bill is gone"],
  ["/payments?bill=gone", "This bill is gone"],
  ["/other-amount?bill=gone", "This bill is gone"],
  ["/nowhere", "There is no such page"],
])("%s shows a way back", async (link, message) => {
  await openApp(link, STORE);
  expectText(message);
  await tap("Back to dishes");
  expectText("Dishes", "Curry");
});

test("/result gives no figures without a setup", async () => {
  await openApp("/result", STORE);
  expectText("There is no result yet");
  await tap("Back to setup");
  expectText("Calculation setup");
});

test("a crash shows a way back", async () => {
  const quiet = jest.spyOn(console, "error").mockReturnValue();
  const fault = jest.spyOn(totals, "TotalsCard").mockImplementation(() => {
    throw new Error("A fault in a screen");
  });
  await openApp("/dish?id=d0", STORE);
  expectText("Something went wrong");
  await tap("Back to dishes");
  expectText("Dishes", "Curry");
  fault.mockRestore();
  quiet.mockRestore();
});

if (Platform.OS === "android") {
  test("the Back button asks about a changed form, closes the dialog, and leaves a clean one", async () => {
    const listeners = new Set();
    jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
    const pressBack = async () => {
      act(() => void [...listeners].reverse().some((listener) => listener()));
      await settleDown();
    };

    await openApp("/", STORE);
    await tap("Add dish");
    await type({ "Dish name": "Soup" });
    await pressBack();
    expectText("Discard changes?");
    await pressBack();
    expectNoText("Discard changes?");
    await type({ "Dish name": "" });
    await pressBack();
    expectText("Dishes");
  });
}
