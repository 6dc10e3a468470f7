// The real adapter on the installed libraries' JavaScript. Only the native modules beneath are
// stand-ins, and they enforce the rules in those libraries' Swift, Objective-C and Kotlin sources.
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
      void mockPhone.shares.push([mockPhone.open(url), mimeType]),
  },
}));

Object.assign(NativeModules.RNViewShot, {
  captureRef: async (_tag, options) => {
    mockPhone.captures.push(options);
    mockPhone.files.add("/tmp/shot.png");
    return mockPhone.captureUri;
  },
  releaseCapture: (uri) => uri === mockPhone.captureUri && mockPhone.files.clear(),
});

const { photos } = jest.requireActual("@splitter/app/device/photos");
const VIEW_TAG = 1;

const SYSTEMS = {
  ios: [{ name: "iOS", version: "18.0", requests: [[true]], captureUri: "/tmp/shot.png" }],
  android: [
    { name: "Android 10", version: 29, requests: [[true, []]], captureUri: "file:///tmp/shot.png" },
    { name: "Android 13", version: 33, requests: [], captureUri: "file:///tmp/shot.png" },
  ],
};

describe.each(SYSTEMS[Platform.OS])("$name", ({ version, requests, captureUri }) => {
  const needsPermission = requests.length > 0;

  beforeEach(() => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    Object.assign(mockPhone, { captureUri, needsPermission, allows: true, isGranted: false });
    Object.assign(mockPhone, {
      files: new Set(),
      requests: [],
      captures: [],
      library: [],
      shares: [],
    });
    mockPhone.open = (url) => {
      const { protocol, pathname } = new URL(url);
      if (protocol !== "file:" || !mockPhone.files.has(pathname)) throw new Error("No such file");
      return pathname;
    };
  });

  test("saves after asking only to add photos, and only where that is needed", async () => {
    expect(await photos.requestPermission()).toBe("granted");
    const picture = await photos.capture(VIEW_TAG, "cost-split");
    await photos.save(picture);
    photos.release(picture);
    expect(mockPhone).toMatchObject({ requests, library: ["/tmp/shot.png"], files: new Set() });
  });

  test("a refusal counts only where permission is needed", async () => {
    mockPhone.allows = false;
    expect(await photos.requestPermission()).toBe(needsPermission ? "denied" : "granted");
  });

  test("shares a PNG without permission", async () => {
    await photos.share(await photos.capture(VIEW_TAG, "cost-split"));
    expect(mockPhone).toMatchObject({ requests: [], shares: [["/tmp/shot.png", "image/png"]] });
  });

  test("captures in the way that works for a tall view", async () => {
    await photos.capture(VIEW_TAG, "cost-split");
    const [{ format, result, useRenderInContext, width, height }] = mockPhone.captures;
    expect([format, result, useRenderInContext, width, height]).toEqual([
      "png",
      "tmpfile",
      true,
      undefined,
      undefined,
    ]);
  });
});

test.each([2, 2.625, 2.75, 3, 3.5])("at density %d the picture has 1,080 px or more", (density) => {
  jest.spyOn(PixelRatio, "get").mockReturnValue(density);
  expect(photos.layoutWidth * density).toBeGreaterThanOrEqual(1080);
});
