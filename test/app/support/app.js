// Drives the real routes and screens, as a user would.
import path from "node:path";
import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { renderRouter } from "expo-router/testing-library";
import { Provider } from "jotai";
import { Platform } from "react-native";
import { toast } from "sonner-native";
import { seed } from "./devices";
import { keyboard } from "./text-input";

const ROUTES = path.join(__dirname, "../../../apps/expo/app");

/** Lets promises, frames and delayed errors finish. */
export async function settleDown() {
  for (const ms of [0, 20, 600]) await act(() => jest.advanceTimersByTimeAsync(ms));
}

export async function openApp(initialUrl = "/", collections = {}) {
  seed(collections);
  act(() => void toast.dismiss());
  renderRouter(ROUTES, { initialUrl, wrapper: Provider });
  await settleDown();
}

export async function restartApp(initialUrl) {
  screen.unmount();
  await openApp(initialUrl);
}

export const button = (name) => screen.getByRole("button", { name });
export const field = (label) => screen.getByLabelText(label);

export async function tap(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleDown();
}

/** A tap with a place and a time, as a finger's has. */
export async function touch(target, [pageX, pageY], thenWaitMs) {
  fireEvent.press(target, { nativeEvent: { pageX, pageY, timestamp: Date.now() } });
  await act(() => jest.advanceTimersByTimeAsync(thenWaitMs));
}

/** Both taps land before the app has answered the first. */
export async function doubleTap(name) {
  const target = button(name);
  fireEvent.press(target);
  fireEvent.press(target);
  await settleDown();
}

export const input = (label) => field(label).props.getInput();
export const focusedLabel = () => keyboard.focused?.props["aria-label"];

/** Replaces each field's text. */
export async function type(texts) {
  for (const [label, text] of Object.entries(texts)) {
    const target = input(label);
    act(() => target.focus());
    await act(async () => target.enter(text));
  }
  await settleDown();
}

export async function pressKey(key) {
  await act(async () => keyboard.focused.press(key));
  await settleDown();
}

export async function choose(label, choice) {
  if (Platform.OS === "ios") await tap(label);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find(({ props }) => props.accessibilityLabel === label);
  const { value } = picker.props.children.find(({ props }) => props.label === choice).props;
  fireEvent(picker, "valueChange", value);
  await settleDown();
  if (Platform.OS === "ios" && screen.queryByText("Done")) await tap("Done");
}

export function expectText(...texts) {
  for (const text of texts) expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryAllByText(text)).toHaveLength(0);
}

export const textOf = (node) =>
  typeof node === "string" ? node : node.children.map(textOf).join("");

export function transfers() {
  return screen.queryAllByRole("listitem").map(({ props }) => props["aria-label"]);
}

export const checkbox = (name) => screen.getByRole("checkbox", { name });

export async function taps(...names) {
  for (const name of names) await tap(name);
}

export async function copied() {
  await tap("Copy as text");
  return setStringAsync.mock.lastCall[0];
}

export function resultLine(index) {
  return screen.getAllByTestId("result-line")[index];
}

/** Opens Calculation setup with the only day's dishes ticked and the whole roster in. */
export async function setUpEveryone(collections) {
  await openApp("/", collections);
  await tap("Calculate");
  await tap(/Mar 14, 2026/, "checkbox");
  if (screen.queryByRole("button", { name: "Add everyone" })) await tap("Add everyone");
}
