// A Jest transform that leaves modern syntax as it is, which Node runs far faster than Babel's.
const { transformSync } = require("esbuild");

exports.process = (source, sourcefile) =>
  transformSync(source, { sourcefile, loader: "ts", format: "cjs", sourcemap: true });
