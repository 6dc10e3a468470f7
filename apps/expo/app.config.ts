import type { ExpoConfig } from "expo/config";
import { backgroundColor } from "./assets/brand.json";
import { version } from "./package.json";

// This file runs on Node, whose `require` has more than Metro's.
declare const require: { resolve(path: string): string };

const FONTS = [
  {
    weight: 400,
    path: require.resolve("@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf"),
  },
  {
    weight: 600,
    path: require.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
  },
];
const APP_ID = "app.cookingparty.splitter";
// The system shows these before the app runs, so they cannot come from its message catalogs.
const NAME = { en: "Cost Splitter", ja: "食材割り勘" };
const PHOTO_PURPOSE = {
  en: "Saves the picture of who pays whom to your photos. Your photos are never read.",
  ja: "精算結果の画像を写真に保存します。写真を読み取ることはありません。",
};
const LANGUAGES = ["en", "ja"] as const;

const config: ExpoConfig = {
  name: NAME.en,
  slug: "cooking-party-cost-splitter",
  scheme: "costsplitter",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor,
    },
    // Debug builds get INTERNET back from plugins/with-debug-internet.js.
    blockedPermissions: [
      "android.permission.INTERNET",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.VIBRATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_VISUAL_USER_SELECTED",
    ],
  },
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      {
        ios: {
          CFBundleDisplayName: NAME[language],
          NSPhotoLibraryUsageDescription: PHOTO_PURPOSE[language],
          NSPhotoLibraryAddUsageDescription: PHOTO_PURPOSE[language],
        },
        android: { app_name: NAME[language] },
      },
    ]),
  ),
  web: { output: "single", favicon: "./assets/favicon.png" },
  experiments: { typedRoutes: true, reactCompiler: true },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-font",
      {
        ios: { fonts: FONTS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: "Inter", fontDefinitions: FONTS }] },
      },
    ],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 240, backgroundColor }],
    [
      "expo-media-library",
      {
        photosPermission: PHOTO_PURPOSE.en,
        savePhotosPermission: PHOTO_PURPOSE.en,
        granularPermissions: [],
      },
    ],
    // iOS 27 stops an app at launch unless it uses the scene life cycle.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-localization", { supportedLocales: [...LANGUAGES], supportsRTL: false }],
    "./plugins/with-debug-internet",
    "./plugins/with-japanese-glyphs",
  ],
};

export default config;
