// Gives each route its own copy of index.html, so that direct links work on any static server.
import { cpSync, readdirSync } from "node:fs";
import path from "node:path";

const DIST = "apps/expo/dist";
const routes = readdirSync("apps/expo/app")
  .map((file) => path.parse(file).name)
  .filter((name) => /^[a-z]/.test(name) && name !== "index");

for (const page of [...routes.map((route) => `${route}/index.html`), "404.html"]) {
  cpSync(path.join(DIST, "index.html"), path.join(DIST, page));
}
