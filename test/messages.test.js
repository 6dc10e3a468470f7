import { readFileSync } from "node:fs";
import { formatter } from "@lingui/format-po";

const entries = Object.values(
  formatter().parse(readFileSync("packages/app/locales/ja.po", "utf8"), {}),
);
const PLACEHOLDER = /\{(\w+)(?:\}|, plural)/g;
const placeholdersOf = (text) =>
  [...new Set([...text.matchAll(PLACEHOLDER)].map(([, name]) => name))].sort();

test("every message is in Japanese, with the same placeholders", () => {
  expect(entries.length).toBeGreaterThan(300);
  const faulty = entries.filter(
    ({ message, translation }) =>
      translation === "" ||
      /[a-z]{3}/.test(translation.replace(PLACEHOLDER, "").replace(", other", "")) ||
      placeholdersOf(translation).join() !== placeholdersOf(message).join(),
  );
  expect(faulty.map(({ message }) => message)).toEqual([]);
});
