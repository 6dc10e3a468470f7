const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./global.css",
  // NativeWind's own default is 14 on phones, against 16 in a browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
