import { plural, t } from "@lingui/core/macro";
import { formatYen, type Language, type RoundingUnit } from "@splitter/core";
import { i18n, isolate } from "@splitter/ui";
import dayjs from "dayjs";

const CONVENTIONS: Record<Language, Record<"date" | "day" | "time" | "comma" | "space", string>> = {
  en: { date: "MMM D, YYYY", day: "MMM D", time: "MMM D, YYYY, H:mm", comma: ", ", space: " " },
  ja: { date: "YYYY年M月D日", day: "M月D日", time: "YYYY年M月D日 H:mm", comma: "、", space: "" },
};

function conventions(): (typeof CONVENTIONS)[Language] {
  return CONVENTIONS[i18n.locale as Language];
}

/** Takes a YYYY-MM-DD date, which reads the same in every time zone, or a timestamp. */
export function formatDate(date: string): string {
  return dayjs(date).format(conventions().date);
}

/** Without the year, for where that stands nearby. */
export function formatDay(date: string): string {
  return dayjs(date).format(conventions().day);
}

export function formatTime(timestamp: string): string {
  return dayjs(timestamp).format(conventions().time);
}

export function formatDateRange(dated: readonly { date: string }[]): string {
  const dates = dated.map(({ date }) => date).sort();
  if (dates.length === 0) return "";
  const first = formatDate(dates[0] ?? "");
  const last = formatDate(dates.at(-1) ?? "");
  return first === last ? first : t`${first} – ${last}`;
}

/** "Curry, Gyoza and 3 more" */
export function formatList(items: readonly string[], limit: number = items.length): string {
  const names = items.slice(0, limit).map(isolate).join(conventions().comma);
  const count = items.length - limit;
  return count > 0 ? t`${names} and ${count} more` : names;
}

export function formatNames(named: readonly { name: string }[], limit?: number): string {
  return formatList(
    named.map(({ name }) => name),
    limit,
  );
}

/** "Aki · 2 of 3". Each part is a whole message, or a user's text. */
export function joinWithDots(...parts: (string | false | undefined)[]): string {
  return parts.flatMap((part) => (part ? isolate(part) : [])).join(" · ");
}

/** Whole sentences as one paragraph. */
export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(conventions().space);
}

export function roundingUnitLabel(unit: RoundingUnit): string {
  return unit === 1 ? t`None (1 yen)` : formatYen(unit);
}

export function countDishes(count: number): string {
  return plural(count, { one: "# dish", other: "# dishes" });
}

export function countIngredients(count: number): string {
  return plural(count, { one: "# ingredient", other: "# ingredients" });
}

export function countParticipants(count: number): string {
  return plural(count, { one: "# person", other: "# people" });
}
