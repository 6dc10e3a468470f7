import typed from "../../../../test/cases/typed-input.json";
import {
  foldForSearch,
  foldName,
  parseFoodName,
  parseParticipantName,
  parseUnit,
  searchByName,
} from "../index";

test.each([
  ...typed.sameName,
  ["佐藤 美咲", "佐藤美咲"],
  ["𠮷田 𠮷 ひな", "𠮷田𠮷ひな"],
  ["Aki", "A\u00adk\u200di\ufe0f"],
])("%j and %j are one person", (a, b) => {
  expect(foldName(a)).toBe(foldName(b));
});

test.each([...typed.differentName, ["Jo Ann", "JoAnn"]])("%j and %j are two people", (a, b) => {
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
  expect(parse("a".repeat(limit + 1))).toMatchObject({ reason: "text-too-long", maxLength: limit });
});

test.each(["", "　 ", "\u200b", "\u3164", "\u200d\u00ad", "\u2800 \u{e0020}"])(
  "%j is no name",
  (text) => {
    expect(parseParticipantName(text)).toEqual({ ok: false, reason: "name-missing" });
  },
);

test.each([
  ["creme", ["Crème brûlée"]],
  ["grandma's", ["Grandma’s stew"]],
  ["pork daikon", ["Daikon and pork"]],
  ["大根　豚", ["豚バラ大根"]],
  ["かれー", ["カレー"]],
  ["ガレー", []],
])("a search for %j finds %j", (query, found) => {
  const dishes = ["Crème brûlée", "Grandma’s stew", "Daikon and pork", "豚バラ大根", "カレー"].map(
    (name) => ({ name }),
  );
  expect(searchByName(dishes, query).map(({ name }) => name)).toEqual(found);
});
