import type { Bill } from "./bills/bill";
import { cached } from "./cached";
import type { Dish } from "./model";
import { foldForSearch } from "./parsing/names";

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
/** As a date is shown: "Mar 14," */
const MONTH_AND_DAY = new RegExp(
  `\\b(${MONTHS.flatMap((name) => [name, name.slice(0, 3)]).join("|")}) (\\d\\d?)\\b,?`,
  "gi",
);

/** For stored names, which are searched again at every keystroke. */
export const foldStoredName: (name: string) => string = cached(foldForSearch);

/** The ways that people type a date's year, month or day, in either language. */
const spellingsOf = cached((date: string): ReadonlySet<string> => {
  const [year, month = 1, day] = date.split("-").map(Number);
  const name = MONTHS[month - 1] ?? "";
  const names = [...name].map((_, index) => name.slice(0, index + 3));
  return new Set([
    ...names,
    ...names.map((start) => `${start}/${day}`),
    ...[`${year}`, `${year}年`, `${month}月`, `${year}年${month}月`, `${year}/${month}`],
    ...[`${month}月${day}日`, `${year}年${month}月${day}日`],
    ...[`${month}/${day}`, `${year}/${month}/${day}`],
  ]);
});

type Terms = { names: readonly string[]; dates?: readonly string[] };

/** The items that have every word of the query, in any order, in a name or as a date. */
function search<Item>(
  items: readonly Item[],
  query: string,
  termsOf: (item: Item) => Terms,
): readonly Item[] {
  const words = query
    .replace(MONTH_AND_DAY, "$1/$2")
    .split(/\s+/)
    .map(foldForSearch)
    .filter(Boolean)
    .map((text) => ({ text, asDate: text.replace(/[-.]/g, "/").replace(/\b0(?=\d)/g, "") }));
  if (words.length === 0) return items;
  return items.filter((item) => {
    const { names, dates = [] } = termsOf(item);
    return words.every(
      ({ text, asDate }) =>
        names.some((name) => foldStoredName(name).includes(text)) ||
        dates.some((date) => spellingsOf(date).has(asDate)),
    );
  });
}

export function searchByName<Named extends { name: string }>(
  items: readonly Named[],
  query: string,
): readonly Named[] {
  return search(items, query, ({ name }) => ({ names: [name] }));
}

export function searchDishes(dishes: readonly Dish[], query: string): readonly Dish[] {
  return search(dishes, query, ({ name, date }) => ({ names: [name], dates: [date] }));
}

export function searchBills(bills: readonly Bill[], query: string): readonly Bill[] {
  return search(bills, query, ({ standing: { dishes, lines } }) => ({
    names: [...dishes.map(({ name }) => name), ...lines.map((line) => line.nameSnapshot)],
    dates: dishes.map(({ date }) => date),
  }));
}
