// Renders the app's icons from apps/expo/assets/mark.svg.
import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import brand from "../apps/expo/assets/brand.json" with { type: "json" };
import { launchOptions } from "../e2e/support/chromium.mjs";

const ASSETS = "apps/expo/assets";
const { backgroundColor } = brand;
// The mark is drawn small enough for Android's masks, so the other icons enlarge it.
const ICONS = [
  { file: "mark.png", size: 1024, scale: 1, background: "none" },
  { file: "icon.png", size: 1024, scale: 1.4, background: backgroundColor },
  { file: "favicon.png", size: 96, scale: 1.7, background: backgroundColor },
];

const browser = await chromium.launch(launchOptions);
for (const { file, size, scale, background } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const style = `body{margin:0;overflow:hidden;background:${background}}svg{display:block;scale:${scale}}`;
  await page.setContent(`<style>${style}</style>${readFileSync(`${ASSETS}/mark.svg`, "utf8")}`);
  await page.screenshot({ path: `${ASSETS}/${file}`, omitBackground: background === "none" });
}
await browser.close();
