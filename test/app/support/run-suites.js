import { readdirSync } from "node:fs";
import path from "node:path";

const FOLDER = path.join(__dirname, "../suites");

/**
 * Runs every other file in ../suites, under its name. Suites share a test file because each one
 * loads and warms up React Native anew, which takes seconds.
 */
export function runSuites(parity) {
  for (const file of readdirSync(FOLDER).filter((_, index) => index % 2 === parity)) {
    describe(path.parse(file).name, () => void require(path.join(FOLDER, file)));
  }
}
