import "react-native-gesture-handler/jestSetup";

// Every test gets new in-memory devices from ./devices, through these modules.
jest.mock("@splitter/app/device/storage/mmkv", () => ({
  mmkvStorage: new Proxy({}, { get: (_, call) => require("./devices").devices.storage[call] }),
}));
jest.mock("@splitter/app/device/photos", () => ({
  photos: new Proxy({}, { get: (_, call) => require("./devices").devices.photos[call] }),
}));

jest.mock("@splitter/app/device/files", () => ({
  files: new Proxy({}, { get: (_, call) => require("./devices").devices.files[call] }),
}));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-localization", () => ({ useLocales: jest.fn() }));

// Hermes lacks it.
delete Intl.PluralRules;

jest.mock("react-native/Libraries/Components/TextInput/TextInput", () => require("./text-input"));
// The library's own mock makes these plain views, which a test could not tell from any other.
jest.mock("react-native-keyboard-controller", () => ({
  KeyboardProvider: ({ children }) => children,
  KeyboardAvoidingView: ({ children }) => children,
  KeyboardStickyView: ({ children }) => children,
  KeyboardAwareScrollView: ({ children }) => children,
}));

// The date picker looks its Android modules up on import.
for (const name of ["DatePicker", "TimePicker", "MaterialDatePicker", "MaterialTimePicker"]) {
  jest.doMock(`@react-native-community/datetimepicker/src/specs/NativeModule${name}`, () => ({}));
}

// The router's test helper swaps in Reanimated's mock, which lacks a hook that toasts use.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => true,
}));

// Jest lays nothing out, so the list is told that it has room for thirty rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(30),
  };
});

// Under Jest, NativeWind ignores classes until it is given its components and compiled styles.
require("react-native-css-interop/dist/runtime/components");
require("react-native-css-interop").StyleSheet.registerCompiled(
  require(`../../../.out/styles.${require("react-native").Platform.OS}.json`),
);

// Loaded here, so that its clean-up after each test applies to every suite.
require("./app");

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
require("react-native").Dimensions.set({ window: PHONE, screen: PHONE });

beforeEach(() => {
  require("./devices").resetDevices();
  require("react-native").useColorScheme.mockReturnValue("light");
  require("expo-localization").useLocales.mockReturnValue([{ languageCode: "en" }]);
  jest.spyOn(console, "warn").mockReturnValue();
  jest.clearAllMocks();
});
