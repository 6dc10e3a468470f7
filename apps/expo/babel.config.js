module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  plugins: ["@lingui/babel-plugin-lingui-macro"],
};
