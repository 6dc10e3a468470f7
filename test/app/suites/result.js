import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";
import { familiesSetUp, setUp, storeOfSpending } from "../../party";
import {
  button,
  copied,
  doubleTap,
  expectNoText,
  expectText,
  openApp,
  restartApp,
  resultLine,
  settleDown,
  tap,
  taps,
  touch,
  transfers,
  type,
} from "../support/app";
import { devices, stored } from "../support/devices";

const openResult = (spending, ...choices) =>
  openApp("/result", setUp(storeOfSpending(spending), ...choices));
const THREE = { Aki: 1000, Ben: null, Chie: null };

test("it shows the totals and each person's figures, and on a tap what rounding did", async () => {
  await openResult({ ...THREE, Dai: null }, 50, (index) => index === 3 && { ratioText: "0" });
  expectText("¥1,000", "Sum of ratios: 3", /Rounded to ¥50, which moves nobody by more than ¥33/);
  expect(resultLine(0)).toHaveTextContent("Aki¥1,000¥333receives¥650");
  expect(resultLine(3)).toHaveTextContent("Dai ×0¥0¥0even");
  await tap(/^Chie/);
  expectText("Rounding saves Chie ¥33.");
});

test("a family's line has its sums, and each dish its price for a portion", async () => {
  await openApp("/result", familiesSetUp);
  await tap("Save calculation");
  await restartApp(`/saved?id=${stored("calculations")[0].id}`);
  expect(resultLine(2)).toHaveTextContent(
    "Emma Carter +1¥5,235¥2,313receives¥2,900Emma Carter¥5,235¥1,754Leo Carter ×0.5¥0¥559",
  );
  expect(screen.getByTestId("dishes")).toHaveTextContent(
    /餃子¥1,649¥236.*¥3,183¥637Not 佐藤 ひな, 鈴木 あおい, Leo CarterTotal used cost¥11,006¥1,754$/,
  );
  await tap(/^Emma Carter ·/);
  expect(resultLine(2)).toHaveTextContent(
    /ビール: 10 of 12 缶, bought for ¥2,526¥2,105.*お酒（飲んだ人のみ）¥637Leo.*餃子¥118.*skippedRounding/,
  );
  expect(await copied()).toMatch(
    /\nEmma Carter also settles for Leo Carter\.\n.*\nLeo Carter: ¥559/s,
  );
});

test("the footnote speaks of rounding only if it moved someone", async () => {
  await openResult({ Aki: 1000, Ben: null }, 100);
  expectText("Sum of ratios: 2. Only what was used counts.");
});

test("a saved result never lists a row as it was edited later, even at the same cost", async () => {
  await openResult(THREE);
  await taps("Save calculation", "Back", /Curry/, /Rice/);
  await type({ Ingredient: "Wagyu" });
  await taps("Save", "Back", /Open the bill/, /^Aki ·/);
  expectText(/What Aki bought has changed/);
  expectNoText(/Wagyu/);
});

test.each([
  [{ Aki: 0, Ben: null }, "Nothing to settle"],
  [{ Aki: 500 }, "Only one participant"],
  [{ Aki: 500, Ben: 500 }, "Already shared evenly"],
  [{ Aki: 520, Ben: 480 }, "No payments after rounding"],
])("%j has no transfers: %s", async (spending, verdict) => {
  await openResult(spending, 100);
  expectText(verdict);
  expect(transfers()).toEqual([]);
});

test("one household has nobody to pay", async () => {
  await openResult(THREE, 1, (index) => index > 0 && { paysWithId: "p0" });
  expectText("Only one household");
});

test("once every transfer has been made, the text says so and lists them", async () => {
  await openResult({ Aki: 1000, Ben: null });
  await taps("Save calculation", "Payments", /^Mark as paid/, "Back");
  expect(await copied()).toMatch(/All paid\n.*\n\nBen has already paid Aki ¥500\n/);
});

test("a buyer whom rounding leaves unpaid is not called even", async () => {
  await openResult(
    { A: 3900, ...Object.fromEntries([..."BCDEFGH"].map((name) => [name, null])) },
    1000,
  );
  expect(resultLine(0)).toHaveTextContent(/no transfer$/);
  expect(await copied()).toMatch(
    /too small to pay in units of ¥1,000, so nobody is paid back\..*\n\nRounding costs A ¥3,413\.$/s,
  );
});

test("one payer's transfers stand together", async () => {
  await openResult({ A: 1600, B: 1600, C: 1600, D: 0, E: 200 });
  const text = "D pays A ¥600\nD pays C ¥400\nE pays B ¥600\nE pays C ¥200";
  expect(transfers().join("\n")).toBe(text);
  expect(await copied()).toContain(text);
});

test("Save calculation stores one bill, after a failure and however often it is tapped", async () => {
  await openResult(THREE);
  devices.storage.failNextWrite();
  await tap("Save calculation");
  expectText("Couldn't save, try again");
  const save = button("Save calculation");
  for (const wait of [100, 600]) await touch(save, [90, 800], wait);
  await taps("Save image", "Share", "Copy as text");
  expect(stored("calculations")).toHaveLength(1);
  expectNoText(/Corrected/);
});

test("a saved calculation is read-only, and outlives renames, edits and deletions", async () => {
  await openResult(THREE, 50);
  await tap("Save calculation");
  await restartApp("/participants");
  await taps("Delete Chie", "Delete", "Rename Aki");
  await type({ "New name for Aki": "Akiko" });
  await tap("Save");
  await restartApp("/ingredient?id=i0-0");
  await type({ "Price paid": "5" });
  await taps("Save", "Edit dish");
  await type({ "Dish name": "Stew" });
  await taps("Save", "Back", "History", /Curry/, /^Aki ·/);
  expect(transfers()).toEqual(["Ben pays Aki ¥350", "Chie pays Aki ¥300"]);
  expectText(/What Aki bought has changed/, /dishes have changed since this bill was saved/);
  expectNoText("Save calculation");
});

describe("sending", () => {
  const DENIED = "Allow photo access in settings to save images";
  const sheet = () => screen.getByTestId("picture", { includeHiddenElements: true });

  beforeEach(() => openResult({ Aki: 1000, Ben: null }));

  test("permission is asked at the tap, and one image and one bill are saved", async () => {
    expect(devices.photos.permissionRequests).toBe(0);
    await doubleTap("Save image");
    expectText("Image saved");
    expect(devices.photos).toMatchObject({
      permissionRequests: 1,
      saved: [{ name: "cost-split-2026-03-14" }],
      shared: [],
    });
    expect(stored("calculations")).toHaveLength(1);
  });

  test("if History cannot be written, the image still goes out and the failure stays", async () => {
    devices.storage.failNextWrite();
    await tap("Save image");
    expectText("Image saved", /^Couldn't save this to History/);
    await tap("Save calculation");
    expectNoText(/^Couldn't save this to History/);
  });

  test("denied: the message stays, with Share again and Open Settings, until access is given", async () => {
    const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
    devices.photos.permission = "denied";
    await taps("Save image", "Save image", "Share again", "Open Settings");
    expectText(DENIED);
    expectNoText("Image saved");
    expect(devices.photos.shared).toHaveLength(3);
    expect(openSettings).toHaveBeenCalledTimes(1);

    devices.photos.permission = "granted";
    await tap("Save image");
    expectNoText(DENIED);
    expect(devices.photos.saved).toHaveLength(1);
  });

  test("Share needs no permission, claims no success, and keeps the calculation", async () => {
    await tap("Share");
    expect(devices.photos).toMatchObject({ permissionRequests: 0, shared: [{}] });
    expectNoText(/Image saved|Couldn't/);
    expect(stored("calculations")).toHaveLength(1);
  });

  test.each([
    ["requestPermission", "Save image", "Couldn't save the image, try again", "saved"],
    ["capture", "Save image", "Couldn't make the image, try again", "saved"],
    ["save", "Save image", "Couldn't save the image, try again", "saved"],
    ["share", "Share", "Couldn't share the image, try again", "shared"],
  ])("a failed %s says so, logs why, and can be retried", async (step, name, message, outcome) => {
    devices.photos.failNext = step;
    await tap(name);
    expectText(message);
    expect(console.warn).toHaveBeenCalledWith(message, new Error(`${step} failed`));
    expect(devices.photos[outcome]).toHaveLength(0);
    await tap(name);
    expect(devices.photos[outcome]).toHaveLength(1);
  });

  test("a picture that would be too tall is never captured", async () => {
    devices.photos.pixelHeightOf = async () => 16_001;
    await tap("Save image");
    await settleDown();
    expectText(/too many transfers for one image/);
    expect(devices.photos.saved).toEqual([]);
  });

  test("an empty image is never a success", async () => {
    devices.photos.capture = async () => ({ isEmpty: true });
    await tap("Save image");
    expectText("Couldn't make the image, try again");
    expect(devices.photos.saved).toEqual([]);
  });

  test("the button is busy while the whole Result, without a button, is captured", async () => {
    const { capture } = devices.photos;
    let finish;
    devices.photos.capture = (...call) =>
      new Promise((resolve) => {
        finish = () => resolve(capture(...call));
      });
    await tap("Save image");
    expect(button("Save image")).toBeBusy();
    expect(sheet()).toHaveProp("collapsable", false);
    expect(sheet()).toHaveTextContent(
      /^Who pays whomMar 14, 2026Ben pays Aki ¥500.*Ben¥0¥500pays¥500.*Curry¥1,000¥500Total used cost¥1,000¥500Sum of ratios: 2/,
    );
    expect(sheet().findAll(({ props }) => props.role === "button")).toEqual([]);
    finish();
    await settleDown();
    expect(button("Save image")).not.toBeBusy();
  });

  test("Copy as text gives the total, transfers and shares, or says that it failed", async () => {
    expect(await copied()).toBe(
      "Mar 14, 2026: Curry\nTotal ¥1,000\n\nBen pays Aki ¥500\n\nFair shares\nAki: ¥500\nBen: ¥500",
    );
    expectText("Copied");
    setStringAsync.mockResolvedValueOnce(false);
    await tap("Copy as text");
    expectText("Couldn't copy, try again");
  });
});
