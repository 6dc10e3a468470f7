const { tailwindTheme } = require("@splitter/ui/src/theme/tailwind-theme");

module.exports = {
  content: ["../../packages/{app,ui}/**/*.tsx", "!../../packages/*/node_modules"],
  presets: [require("nativewind/preset")],
  theme: tailwindTheme,
  // No class depends on it, but with "media" NativeWind throws as the development build starts.
  darkMode: "class",
};
