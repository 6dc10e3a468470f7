const BABEL = ["babel-jest", { configFile: require.resolve("./apps/expo/babel.config.js") }];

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
    "\\.m?[jt]sx?$": [
      BABEL[0],
      { ...BABEL[1], caller: { name: "metro", bundler: "metro", platform } },
    ],
  },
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
    },
    phone("ios"),
    phone("android"),
  ],
};
