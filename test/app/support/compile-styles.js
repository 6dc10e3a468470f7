// Compiles the app's classes for phones, as Metro does, so that screens are tested with their styles.
const { execSync } = require("node:child_process");
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

const ROOT = path.join(__dirname, "../../..");

module.exports = function compileStyles() {
  mkdirSync(path.join(ROOT, ".out"), { recursive: true });
  for (const platform of ["ios", "android"]) {
    const css = execSync("npx tailwindcss --input global.css", {
      cwd: path.join(ROOT, "apps/expo"),
      env: { ...process.env, NATIVEWIND_OS: platform },
      stdio: "pipe",
    });
    const styles = cssToReactNativeRuntime(css, {
      ...cssToReactNativeRuntimeOptions,
      inlineRem: 16,
    });
    writeFileSync(path.join(ROOT, `.out/styles.${platform}.json`), JSON.stringify(styles));
  }
};
