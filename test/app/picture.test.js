import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";
import { resultPath, storeOfSpending } from "../party";
import {
  button,
  doubleTap,
  expectNoText,
  expectText,
  openApp,
  settleDown,
  tap,
} from "./support/app";
import { devices } from "./support/devices";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

const STORE = storeOfSpending({ Aki: 1000, Ben: null });
const DENIED = "Allow photo access in settings to save images";

beforeEach(() => openApp(resultPath(STORE, 1), STORE));

test("granted: permission is asked at the tap, one image is saved, and its file is released", async () => {
  expect(devices.photos.permissionRequests).toBe(0);
  await doubleTap("Save image");
  expectText("Image saved");
  expect(devices.photos).toMatchObject({
    permissionRequests: 1,
    saved: [{ name: "cost-split-2026-03-14" }],
    shared: [],
  });
  expect(devices.photos.temporary.size).toBe(0);
});

test("denied, then allowed: the message goes and the image is saved", async () => {
  devices.photos.permission = "denied";
  await tap("Save image");
  expectText(DENIED);
  expectNoText("Image saved");
  devices.photos.permission = "granted";
  await tap("Save image");
  expectNoText(DENIED);
  expect(devices.photos.saved).toHaveLength(1);
});

test("denied for good: the message stays, with Share again and Open Settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  devices.photos.permission = "denied";
  for (const name of ["Save image", "Save image", "Share again", "Open Settings"]) await tap(name);
  expectText(DENIED);
  expect(devices.photos.shared).toHaveLength(3);
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test("Share needs no permission, claims no success, and keeps its file until the screen is left", async () => {
  await tap("Share");
  await tap("Share");
  expect(devices.photos.permissionRequests).toBe(0);
  expectNoText(/Image saved|Couldn't/);
  expect([...devices.photos.temporary]).toEqual([devices.photos.shared[1]]);
  await tap("Back");
  expect(devices.photos.temporary.size).toBe(0);
});

test.each([
  ["requestPermission", "Save image", "Couldn't save the image, try again", "saved"],
  ["capture", "Save image", "Couldn't make the image, try again", "saved"],
  ["save", "Save image", "Couldn't save the image, try again", "saved"],
  ["share", "Share", "Couldn't share the image, try again", "shared"],
])(
  "a failed %s says so, leaves no file, and can be retried",
  async (step, name, message, outcome) => {
    devices.photos.failNext = step;
    await tap(name);
    expectText(message);
    expect([devices.photos[outcome].length, devices.photos.temporary.size]).toEqual([0, 0]);
    await tap(name);
    expect(devices.photos[outcome]).toHaveLength(1);
  },
);

test("the button is busy while the whole Result, without a button, is captured", async () => {
  const { capture } = devices.photos;
  let finish;
  devices.photos.capture = (...call) =>
    new Promise((resolve) => {
      finish = () => resolve(capture(...call));
    });
  await tap("Save image");
  expect(button("Save image")).toBeBusy();
  const picture = screen.getByTestId("picture", { includeHiddenElements: true });
  expect(picture).toHaveProp("collapsable", false);
  expect(picture).toHaveTextContent(
    /^Mar 14, 2026Curry.*¥1,000Sum of ratios2Rounding unit.*Ben pays Aki ¥500.*Benpays ¥500/,
  );
  expect(picture.findAll(({ props }) => props.role === "button")).toEqual([]);
  finish();
  await settleDown();
  expect(button("Save image")).not.toBeBusy();
});

test("Copy as text gives the total and the transfers, or says that it failed", async () => {
  await tap("Copy as text");
  expect(setStringAsync).toHaveBeenCalledWith(
    "Mar 14, 2026: Curry\nTotal ¥1,000\n\nBen pays Aki ¥500",
  );
  expectText("Copied");
  setStringAsync.mockResolvedValueOnce(false);
  await tap("Copy as text");
  expectText("Couldn't copy, try again");
});
