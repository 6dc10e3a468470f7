const configFile = require.resolve("./apps/expo/babel.config.js");
const asMetro = (caller) => [
  "babel-jest",
  { configFile, caller: { name: "metro", bundler: "metro", ...caller } },
];

// Away from UTC, so that a date that passes through it comes out wrong.
process.env.TZ = "Asia/Tokyo";

// Looking a global up through Jest's sandbox is slow, and takes most of the arithmetic's time.
const HOT_GLOBALS = ["Array", "BigInt", "Map", "Math", "Number", "Object", "Set", "String"];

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

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/test/app/**/*.test.js"],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFilesAfterEnv: ["<rootDir>/test/app/support/setup.js"],
  transform: {
    "node_modules.*\\.m?[jt]sx?$": asMetro({ platform, isNodeModule: true }),
    "\\.tsx?$": asMetro({ platform, supportsReactCompiler: true }),
    "\\.js$": asMetro({ platform }),
  },
  sandboxInjectedGlobals: HOT_GLOBALS,
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES.join("|")})`],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/test/app/support/empty.js",
    "^react-native-nitro-modules$": "<rootDir>/test/app/support/empty.js",
  },
});

module.exports = {
  testTimeout: 60_000,
  globalSetup: "<rootDir>/test/app/support/compile-styles.js",
  projects: [
    {
      displayName: "node",
      testMatch: ["<rootDir>/packages/core/**/*.test.js", "<rootDir>/test/*.test.js"],
      transform: { "\\.[jt]s$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
      sandboxInjectedGlobals: HOT_GLOBALS,
    },
    phone("ios"),
    phone("android"),
  ],
};
