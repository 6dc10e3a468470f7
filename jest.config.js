const configFile = require.resolve("./apps/expo/babel.config.js");
const asMetro = (caller) => [
  "babel-jest",
  { configFile, caller: { name: "metro", bundler: "metro", ...caller } },
];

// Away from UTC, so that a date that passes through it comes out wrong.
process.env.TZ = "Asia/Tokyo";

// Looking a global up through Jest's sandbox is slow, and takes most of the arithmetic's time.
const HOT_GLOBALS = ["Array", "BigInt", "JSON", "Map", "Math", "Number", "Object", "Set", "String"];

const UNCOMPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@rn-primitives",
  "@shopify",
  "@paralleldrive",
  "@noble",
  "lucide-react-native",
  "nativewind",
  "sonner-native",
  "standard-navigation",
];

const EMPTY = "<rootDir>/test/support/empty.js";
const shared = {
  sandboxInjectedGlobals: HOT_GLOBALS,
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/app/**/*.test.js"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFilesAfterEnv: ["<rootDir>/test/app/support/setup.js"],
  transform: {
    "node_modules.*\\.m?[jt]sx?$": asMetro({ platform, isNodeModule: true }),
    "\\.tsx?$": asMetro({ platform, supportsReactCompiler: true }),
    "\\.js$": asMetro({ platform }),
    "\\.po$": "<rootDir>/test/support/compile-catalog.js",
  },
  moduleNameMapper: { "\\.css$": EMPTY, "^react-native-nitro-modules$": EMPTY },
});

module.exports = {
  testTimeout: 60_000,
  maxWorkers: "100%",
  globalSetup: "<rootDir>/test/app/support/compile-styles.js",
  projects: [
    {
      ...shared,
      displayName: "node",
      testMatch: ["<rootDir>/**/*.test.[jt]s"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/test/app/"],
      transform: { "\\.[jt]s$": "<rootDir>/test/support/strip-types.js" },
      moduleNameMapper: { "^@splitter/app/device/storage$": EMPTY },
    },
    phone("ios"),
    phone("android"),
  ],
};
