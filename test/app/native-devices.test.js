// The real adapters on the installed libraries' JavaScript. The native modules beneath are
// stand-ins, which enforce the rules in those libraries' Swift, Objective-C and Kotlin sources.
import { NativeModules, PixelRatio, Platform } from "react-native";

const mockPhone = {};

jest.mock("../../node_modules/expo-media-library/src/ExpoMediaLibraryNext", () => ({
  __esModule: true,
  default: {
    Query: class {},
    Album: class {},
    Asset: Object.assign(class {}, {
      create: async (url, album) => {
        if (album) throw new Error("An album needs full access");
        if (mockPhone.needsPermission && !mockPhone.isGranted) throw new Error("No write access");
        mockPhone.library.push(mockPhone.open(url));
      },
    }),
    requestPermissionsAsync: async (...request) => {
      mockPhone.requests.push(request);
      mockPhone.isGranted = mockPhone.allows;
      return { granted: mockPhone.allows, canAskAgain: false };
    },
  },
}));

jest.mock("../../node_modules/expo-sharing/build/SharingNativeModule", () => ({
  __esModule: true,
  default: {
    shareAsync: async (url, { mimeType }) =>
      void mockPhone.shares.push([...mockPhone.open(url), mimeType]),
  },
}));

jest.mock("../../node_modules/expo-document-picker/build/ExpoDocumentPicker", () => ({
  __esModule: true,
  default: { getDocumentAsync: async () => mockPhone.picked },
}));

jest.mock("react-native-mmkv", () => ({
  createMMKV: (options) => {
    mockPhone.storeOptions = options;
    return { remove: () => false, contains: (key) => key === "stuck" };
  },
}));

NativeModules.RNViewShot.captureRef = async (_tag, options) => {
  mockPhone.captures.push(options);
  return btoa(mockPhone.pixels);
};

const { File } = require("expo-file-system");
const { photos } = jest.requireActual("@splitter/app/device/photos");
const { files } = jest.requireActual("@splitter/app/device/files");
const { mmkvStorage } = jest.requireActual("@splitter/app/device/storage/mmkv");
const capture = () => photos.capture(1, "cost-split-2026-03-14");
const PICTURE = ["cost-split-2026-03-14.png", "pixels"];

beforeEach(() => {
  Object.assign(mockPhone, {
    pixels: "pixels",
    requests: [],
    captures: [],
    library: [],
    shares: [],
  });
  mockPhone.open = (url) => {
    if (!url.startsWith("file:///")) throw new Error("Not a file URL");
    return [url.split("/").at(-1), new File(url).textSync()];
  };
});

const SYSTEMS = {
  ios: [{ name: "iOS", version: "18.0", requests: [[true]] }],
  android: [
    { name: "Android 10", version: 29, requests: [[true, []]] },
    { name: "Android 13", version: 33, requests: [] },
  ],
};

describe.each(SYSTEMS[Platform.OS])("$name", ({ version, requests }) => {
  const needsPermission = requests.length > 0;

  beforeEach(() => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    Object.assign(mockPhone, { needsPermission, allows: true, isGranted: false });
  });

  test("saves after asking only to add photos, and only where that is needed", async () => {
    expect(await photos.requestPermission()).toBe("granted");
    await photos.save(await capture());
    expect(mockPhone).toMatchObject({ requests, library: [PICTURE] });
  });

  test("a refusal counts only where permission is needed", async () => {
    mockPhone.allows = false;
    expect(await photos.requestPermission()).toBe(needsPermission ? "denied" : "granted");
  });

  test("shares a PNG under its dated name, without permission", async () => {
    await photos.share(await capture());
    expect(mockPhone).toMatchObject({ requests: [], shares: [[...PICTURE, "image/png"]] });
  });
});

test("a capture is made in the way that works for a tall view, and an empty one is noticed", async () => {
  expect((await capture()).isEmpty).toBe(false);
  const [{ format, result, useRenderInContext, width, height }] = mockPhone.captures;
  expect([format, result, useRenderInContext, width, height]).toEqual([
    "png",
    "base64",
    true,
    undefined,
    undefined,
  ]);
  mockPhone.pixels = "";
  expect((await capture()).isEmpty).toBe(true);
});

test("a Japanese file name is percent-encoded, or Android could not tell its type", async () => {
  expect((await photos.capture(1, "割り勘-2026-03-14")).uri).toMatch(/\/[\w%-]+\.png$/);
});

test.each([2, 2.625, 2.75, 3, 3.5])("at density %d the picture has 1,080 px or more", (density) => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(density);
  expect(photos.layoutWidth * density).toBeGreaterThanOrEqual(1080);
});

test("a backup goes out through the share sheet, and a picked file is read", async () => {
  await files.give("backup.json", '"餃子"');
  expect(mockPhone.shares).toEqual([["backup.json", '"餃子"', "application/json"]]);

  const { Paths } = require("expo-file-system");
  mockPhone.picked = { assets: [{ uri: new File(Paths.cache, "backup.json").uri }] };
  const picked = await files.pick();
  expect([picked.byteCount, await picked.readText()]).toEqual([8, '"餃子"']);
  mockPhone.picked = { canceled: true, assets: null };
  expect(await files.pick()).toBeUndefined();
});

test("the store recovers from a bad checksum, and a failed removal throws", () => {
  expect(mockPhone.storeOptions).toEqual({ id: "splitter", recoveryStrategy: "recover-on-error" });
  expect(() => mmkvStorage.remove("absent")).not.toThrow();
  expect(() => mmkvStorage.remove("stuck")).toThrow();
});

if (Platform.OS === "android") {
  test("a backup is saved into the folder that is picked, and a cancel is no failure", async () => {
    const { Directory, Paths } = require("expo-file-system");
    const pick = jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(Paths.document);
    expect(await files.saveToFolder("kept.json", '"餃子"')).toBe(true);
    expect(new File(Paths.document, "kept.json").textSync()).toBe('"餃子"');

    pick.mockRejectedValue({ code: "ERR_PICKER_CANCELLED" });
    expect(await files.saveToFolder("kept.json", "")).toBe(false);
    pick.mockRejectedValue(new Error("No access"));
    await expect(files.saveToFolder("kept.json", "")).rejects.toThrow("No access");
  });
}
