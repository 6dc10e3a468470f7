// Compiles the app's classes for phones, as Metro does, so that screens are tested with their styles.
const exec = require("node:util").promisify(require("node:child_process").exec);
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { cssToReactNativeRuntimeOptions } = require("nativewind/dist/metro/common");
const { cssToReactNativeRuntime } = require("react-native-css-interop/dist/css-to-rn");

const ROOT = path.join(__dirname, "../../..");

async function compileFor(platform) {
  const { stdout: css } = await exec(
    `node "${require.resolve("tailwindcss/lib/cli")}" --input global.css`,
    {
      cwd: path.join(ROOT, "apps/expo"),
      env: { ...process.env, NATIVEWIND_OS: platform },
    },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  writeFileSync(path.join(ROOT, `.out/styles.${platform}.json`), JSON.stringify(styles));
}

module.exports = async function compileStyles() {
  mkdirSync(path.join(ROOT, ".out"), { recursive: true });
  await Promise.all(["ios", "android"].map(compileFor));
};
