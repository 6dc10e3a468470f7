// Yoga differs from a browser: a growing child in a wrapping row can leave a blank line, or overlap.
import { execFileSync } from "node:child_process";
import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import version1 from "../../fixtures/store-v1.json";
import { familiesSetUp } from "../../party";
import { openApp, taps } from "../support/app";

const SCRIPT = require.resolve("../support/yoga-gaps.mjs");
const STORE = { ...familiesSetUp, calculations: [{ ...version1.calculations[0], billId: "b1" }] };

const textIn = (node) =>
  typeof node === "string" ? node : (node.children ?? []).map(textIn).join("");
const isLeaf = ({ type }) => type.startsWith("Text") || type.startsWith("RNSVG");

const outline = (node, style = node.props.style) => ({
  style: StyleSheet.flatten(style) ?? {},
  text: textIn(node),
  children: isLeaf(node) ? [] : (node.children ?? []).map((child) => outline(child)),
});

/** The parts of a page that are as tall as their content: those that don't fill it, and what scrolls. */
function partsOf(node) {
  if (typeof node === "string") return [];
  const { flex, flexGrow, position } = StyleSheet.flatten(node.props.style) ?? {};
  if (position === "absolute" && node.type === "View")
    return (node.children ?? []).flatMap(partsOf);
  const fills = flex || flexGrow || node.type !== "View" || !node.props.style;
  return fills ? (node.children ?? []).flatMap(partsOf) : outline(node);
}

const pagesIn = (node) =>
  node.props?.role === "main" ? [node] : (node.children ?? []).flatMap(pagesIn);

test.each([
  ["/ingredient?dishId=d0", ["% off"]],
  ["/ingredient?id=i1-0", []],
  ["/receipt?buyer=p0&date=2026-03-14", []],
  ["/calculate", [/^Dishes of/, "Who had 餃子", /^Leo Carter/]],
  ["/result", [/^Emma Carter/]],
  ["/payments?bill=b1", []],
  ["/dish?id=d0", []],
  ["/history", []],
  ["/participants", []],
  ["/settings", []],
  ["/", []],
])("Yoga leaves no gap or overlap at %s", async (link, buttons) => {
  await openApp(link, STORE);
  await taps(...buttons);
  const parts = partsOf(pagesIn(screen.toJSON()).at(-1));
  expect(parts.length).toBeGreaterThan(1);
  const gaps = execFileSync(process.execPath, [SCRIPT], { input: JSON.stringify(parts) });
  expect(JSON.parse(gaps)).toEqual([]);
});
