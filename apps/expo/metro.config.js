const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const config = getDefaultConfig(__dirname);
// Message catalogs are compiled as they are imported.
config.transformer.babelTransformerPath = require.resolve("@lingui/metro-transformer/expo");
config.resolver.sourceExts.push("po");

module.exports = withNativeWind(config, {
  input: "./global.css",
  // NativeWind's own default is 14 on phones, against 16 in a browser.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
