// What a phone does to inputs, taps and screen readers, which a browser does not show.
import { Picker } from "@react-native-picker/picker";
import { act, screen, within } from "@testing-library/react-native";
import { useSyncExternalStore } from "react";
import { AccessibilityInfo, Platform, useColorScheme } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardProvider,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { setUp, storeOf, storeOfSpending } from "../../party";
import {
  button,
  choose,
  expectNoText,
  expectText,
  focusedLabel,
  input,
  openApp,
  pressKey,
  tap,
  touch,
  type,
} from "../support/app";
import { devices, stored } from "../support/devices";
import { added, chip, openNewRow, STORE } from "../support/pantry";
import { viewsRenderedBy } from "../support/renders";

const SET_UP = setUp(storeOfSpending({ Aki: 1000, Ben: null }));
const SPOT = [200, 600];

/** Returns the way to turn the phone dark. */
function followScheme() {
  let scheme = "light";
  const listeners = new Set();
  const subscribe = (listener) => listeners.add(listener) && (() => listeners.delete(listener));
  useColorScheme.mockImplementation(() => useSyncExternalStore(subscribe, () => scheme));
  return () =>
    act(() => {
      scheme = "dark";
      for (const listener of listeners) listener();
    });
}

describe("a field shows what will be saved", () => {
  test("when the phone turns dark in the middle of an edit", async () => {
    const turnDark = followScheme();
    await openApp("/ingredient?id=i2-0", STORE);
    await type({ Ingredient: "Leek", "Price paid": "350" });
    turnDark();
    expect([input("Ingredient").text, input("Price paid").text]).toEqual(["Leek", "350"]);
  });

  test("after a chip and Save and add another", async () => {
    const turnDark = followScheme();
    await openNewRow();
    await type({ Ingredient: "Pork", "Price paid": "600", "Amount bought": "500", Unit: "g" });
    await tap("½", "radio");
    expect(input("Amount used").text).toBe("250");
    await tap("Save and add another");
    turnDark();
    expect(["Amount used", "Unit"].map((label) => input(label).text)).toEqual(["", ""]);
    expect(focusedLabel()).toBe("Ingredient");
  });

  test("when a key follows a picked leftover, which keeps the focus", async () => {
    await openNewRow();
    expect(focusedLabel()).toBe("Ingredient");
    await pressKey("o");
    await tap(/2 pcs left/);
    expect(focusedLabel()).toBe("Amount used");
    await pressKey("1");
    await pressKey(".5");
    await tap("Save");
    expect(added()).toMatchObject([{ usedQty: 1.5 }]);
  });
});

test("a form's buttons stay above the keyboard, and its fields scroll clear of both", async () => {
  await openNewRow();
  const app = within(screen.UNSAFE_getByType(KeyboardProvider));
  expect(within(app.UNSAFE_getByType(KeyboardStickyView)).getByText("Save")).toBeOnTheScreen();
  // Inside one of these, it would make room for the keyboard a second time.
  for (const avoiding of app.UNSAFE_getAllByType(KeyboardAvoidingView))
    expect(within(avoiding).UNSAFE_queryByType(KeyboardAwareScrollView)).toBeNull();
  const scrolling = app.UNSAFE_getByType(KeyboardAwareScrollView);
  expect(scrolling.props.bottomOffset).toBeGreaterThan(0);
  expect(within(scrolling).getByLabelText("Amount used")).toBeOnTheScreen();
});

test.each([
  ["Ingredient", "o", "n"],
  ["Price paid", "1", "0"],
  ["Amount used", "1", "1"],
])("a keystroke in %s renders no other control", async (label, start, key) => {
  await openNewRow();
  await type({ "Price paid": "100", "Amount bought": "97" });
  await type({ [label]: start });
  const { rendered } = await viewsRenderedBy(() => pressKey(key));
  const labels = rendered.flatMap(
    ({ props }) => props["aria-label"] ?? props.accessibilityLabel ?? [],
  );
  const ownParts = ["Suggestions", "Type letters"];
  expect(labels.filter((name) => !ownParts.includes(name))).toEqual([label]);
});

test("a ratio step mounts nothing, and leaves other people's inputs alone", async () => {
  await openApp("/calculate", SET_UP);
  const { rendered, mounted } = await viewsRenderedBy(() => tap("Raise ratio for Ben"));
  expect(mounted).toHaveLength(0);
  const inputs = rendered.filter(({ type }) => type === "TextInput");
  expect(inputs.map(({ props }) => props["aria-label"])).toEqual(["Ratio for Ben"]);
});

describe("the second half of a double tap", () => {
  test("does not hit what has appeared under the finger", async () => {
    await openApp("/dish?id=d2", STORE);
    await touch(button(/Onion/), SPOT, 150);
    await touch(chip("½"), [205, 596], 400);
    expect(input("Amount used").text).toBe("3");
    await touch(chip("½"), SPOT, 0);
    expect(input("Amount used").text).toBe("2.5");
  });

  test("does not repeat a button", async () => {
    await openApp("/participants", storeOf([]));
    await type({ Name: "Aki" });
    for (const wait of [200, 600]) await touch(button("Add"), SPOT, wait);
    expect(stored("participants")).toHaveLength(1);
    expectNoText("Enter a name");
  });

  test("counts on a stepper, and so does a quick tap elsewhere", async () => {
    await openApp("/calculate", SET_UP);
    for (let count = 0; count < 4; count += 1)
      await touch(button("Raise ratio for Ben"), SPOT, 100);
    await touch(button(/^Ben/), [50, 600], 100);
    await touch(button("Calculate"), [300, 800], 600);
    expectText("¥750", "Result");
  });
});

test("a failed save is spoken, and its cause is logged", async () => {
  await openApp("/edit-dish");
  await type({ "Dish name": "Curry" });
  devices.storage.failNextWrite();
  await tap("Save");
  const message = "Couldn't save, try again";
  expect(console.warn).toHaveBeenCalledWith(message, new Error("Write failed"));
  if (Platform.OS === "ios")
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(message);
  else
    expect(
      within(screen.UNSAFE_getAllByProps({ "aria-live": "polite" })[0]).getByText(message),
    ).toBeOnTheScreen();
});

if (Platform.OS === "ios") {
  test.each([
    ["Ingredient", "fl", /Flour/, "Flour"],
    ["Unit", "こ", "Save and add another", ""],
  ])(
    "a composition in %s that ends after a tap does not undo it",
    async (label, text, name, left) => {
      await openNewRow();
      await type({ Ingredient: "Tofu", "Price paid": "100" });
      await type({ [label]: text });
      input(label).isComposing = true;
      await tap(name);
      expect([input(label).isComposing, input(label).text]).toEqual([false, left]);
    },
  );
}

if (Platform.OS === "android") {
  test("the focus moves on only once the buyer picker's dialog has gone", async () => {
    await openNewRow();
    await choose("Choose the buyer", "Someone new…");
    expect(focusedLabel()).toBe("Ingredient");
    act(() => screen.UNSAFE_getByType(Picker).props.onBlur());
    expect(focusedLabel()).toBe("Buyer");
  });

  test.each(["Price paid", "Percent off"])(
    "%s has a way to the letters, for 半額",
    async (label) => {
      await openNewRow();
      await tap("% off");
      await type({ [label]: "3" });
      await tap("Type letters");
      expect(input(label).props.keyboardType).toBe("default");
    },
  );
}
