import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen } from "@testing-library/react-native";
import { useLocales } from "expo-localization";
import { Platform } from "react-native";
import { storeOf } from "../../party";
import {
  button,
  doubleTap,
  expectNoText,
  expectText,
  openApp,
  settleDown,
  tap,
  taps,
  type,
} from "../support/app";
import { devices, stored } from "../support/devices";

const third = { buyer: "Aki", priceYen: 100, purchasedQty: 3, usedQty: 1 };

test("dishes are listed by date, then by when they were made", async () => {
  const dishes = [{ name: "Dish B" }, { name: "Dish C", date: "2026-01-01" }, { name: "Dish A" }];
  await openApp("/", storeOf([], dishes));
  expect(screen.getAllByText(/^Dish /).map(({ props }) => props.children)).toEqual([
    "Dish A",
    "Dish B",
    "Dish C",
  ]);
  expect(screen.getAllByRole("heading").map(({ props }) => props.children)).toEqual([
    "Dishes",
    "Mar 14, 2026",
    "Jan 1, 2026",
  ]);
  expect(screen.queryByLabelText("Search dishes")).toBeNull();
});

test("a row shows usage, price, buyer and used cost, under subtotals by buyer", async () => {
  const ingredients = [
    { name: "Onion", buyer: "Aki", priceYen: 300, purchasedQty: 3, usedQty: 2, unit: "pcs" },
    { buyer: "Ben", priceYen: 500 },
  ];
  await openApp("/dish?id=d0", storeOf(["Aki", "Ben"], [{ name: "Curry", ingredients }]));
  expect(button(/Onion/)).toHaveTextContent("Onion¥200Aki · 2 of 3 pcs · bought for ¥300");
  expect(button(/Rice/)).toHaveTextContent("Rice¥500Ben");
  expect(screen.getByTestId("dish-totals")).toHaveTextContent("Dish total¥700Ben¥500Aki¥200");
});

test.each([
  ["en", ["3 of 6 × 350ml缶", "大さじ2 of 大さじ10", "45 ml of 1 L", "1/2 of it", "1/4 of 1 玉"]],
  [
    "ja",
    [
      "350ml缶×6のうち350ml缶×3",
      "大さじ10のうち大さじ2",
      "1Lのうち45ml",
      "全体の1/2",
      "1玉のうち1/4玉",
    ],
  ],
])("in %s, amounts read as people write them", async (languageCode, usages) => {
  useLocales.mockReturnValue([{ languageCode }]);
  const ingredients = [
    [3, 6, "350ml缶"],
    [2, 10, "大さじ"],
    [0.045, 1, "L"],
    [0.5, 1, ""],
    [0.25, 1, "玉"],
  ].map(([usedQty, purchasedQty, unit]) => ({ ...third, usedQty, purchasedQty, unit }));
  await openApp("/dish?id=d0", storeOf(["Aki"], [{ name: "Curry", ingredients }]));
  expectText(...usages.map((usage) => new RegExp(`^Aki · ${usage} · `)));
});

test("a dish needs a name, survives a failed write, and is saved once", async () => {
  await openApp("/edit-dish");
  await tap("Save");
  expectText("Enter a name");
  await type({ "Dish name": "Curry" });
  devices.storage.failNextWrite();
  await tap("Save");
  expectText("Couldn't save, try again");
  await doubleTap("Save");
  expect(stored("dishes")).toMatchObject([
    { name: "Curry", id: expect.stringMatching(/^\w{12}$/) },
  ]);
});

test("the system's date picker changes the date, in local time", async () => {
  const open =
    Platform.OS === "android" && jest.spyOn(DateTimePickerAndroid, "open").mockReturnValue();
  await openApp("/dish?id=d0", storeOf([], [{ name: "Curry" }]));
  await tap("Edit dish");
  if (open) await tap("Date");
  const picker = open ? open.mock.calls[0][0] : screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.value).toEqual(new Date(2026, 2, 14));
  act(() => void picker.onValueChange({}, new Date(2026, 3, 1, 0, 30)));
  await settleDown();
  await tap("Save");
  expectText("Apr 1, 2026");
  expect(stored("dishes")).toMatchObject([{ id: "d0", date: "2026-04-01" }]);
});

test("the morning after, the last dish's date is one tap away, and the next dish keeps it", async () => {
  await openApp("/edit-dish", storeOf(["Aki"], [{ name: "Curry", ingredients: [third] }]));
  expect(screen.getByPlaceholderText(/drinks, supplies/)).toBeOnTheScreen();
  await type({ "Dish name": "Drinks" });
  await taps("Use Mar 14, 2026, like the last dish", "Save and add ingredients");
  await type({ Ingredient: "Beer", "Price paid": "900" });
  await taps("Save", "Next dish");
  await type({ "Dish name": "Cake" });
  await taps("Save", "Back");
  expectText("Dishes");
  expect(stored("dishes").map(({ date }) => date)).toEqual(Array(3).fill("2026-03-14"));
});

test("Delete dish asks first, and needs no long press", async () => {
  await openApp("/dish?id=d0", storeOf(["Aki"], [{ name: "Curry", ingredients: [third] }]));
  await tap("Delete dish");
  expectText("Delete “Curry”?");
  await tap("Delete");
  expectText("No dishes yet");
  expectNoText("Curry");
});
