// Bundles a script and runs it on the Hermes command-line engine.
import { execFileSync } from "node:child_process";
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { transformSync } from "@babel/core";
import { buildSync } from "esbuild";

const ENGINE_FOLDERS = { linux: "linux64-bin", darwin: "osx-bin", win32: "win64-bin" };

const [bundle] = buildSync({
  entryPoints: [process.argv[2]],
  bundle: true,
  write: false,
  target: "es2020",
}).outputFiles;

// This engine is older than the app's, and needs classes and block scopes compiled away.
const { code } = transformSync(bundle.text, {
  configFile: false,
  compact: false,
  presets: [["@react-native/babel-preset", { enableBabelRuntime: false }]],
});

// What the app's engine has and this one lacks.
const PRELUDE = `
var console = { log: print };
Object.defineProperty(Array.prototype, "at", {
  value: function (index) { return this[index < 0 ? this.length + index : index]; },
});
`;

mkdirSync(".out", { recursive: true });
const script = path.join(".out", `hermes-${path.basename(process.argv[2])}`);
writeFileSync(script, PRELUDE + code);
const engine = path.join(
  "node_modules/hermes-engine-cli",
  ENGINE_FOLDERS[process.platform],
  "hermes",
);
execFileSync(engine, ["-O", "-w", script], { stdio: "inherit" });
