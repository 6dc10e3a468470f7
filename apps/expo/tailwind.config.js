const { tailwindTheme } = require("@splitter/ui/src/theme/tailwind-theme");

module.exports = {
  content: ["../../packages/{app,ui}/**/*.tsx", "!../../packages/*/node_modules"],
  presets: [require("nativewind/preset")],
  theme: tailwindTheme,
};
