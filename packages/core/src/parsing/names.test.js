import typed from "../../../../test/cases/typed-input.json";
import { foldForSearch, foldName, parseFoodName, parseParticipantName, parseUnit } from "../index";

test.each(typed.sameName)("%j and %j are one person", (a, b) => {
  expect(foldName(a)).toBe(foldName(b));
});

test.each(typed.differentName)("%j and %j are two people", (a, b) => {
  expect(foldName(a)).not.toBe(foldName(b));
});

test("a search finds katakana from hiragana", () => {
  expect(foldForSearch("ﾀﾏネギ")).toBe("たまねぎ");
});

test.each([
  [parseParticipantName, 30],
  [parseFoodName, 50],
  [parseUnit, 10],
])("%p trims, and allows %d code points", (parse, limit) => {
  expect(parse(` ${"🍛".repeat(limit)}　`)).toEqual({ ok: true, value: "🍛".repeat(limit) });
  expect(parse("a".repeat(limit + 1)).message).toContain(`${limit} characters`);
});

test.each(["", "　 ", "\u200b"])("%j is no name", (text) => {
  expect(parseParticipantName(text)).toEqual({ ok: false, message: "Enter a name" });
});
