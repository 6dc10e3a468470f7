import dayjs from "dayjs";
import type { Calculation } from "./model";

/** A party can run past midnight, or over a weekend. */
const PARTY_SPAN_DAYS = 2;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Today on this device's calendar, as YYYY-MM-DD. It never passes through UTC. */
export function today(): string {
  return dayjs().format("YYYY-MM-DD");
}

export function couldBeOneParty(date: string, otherDate: string): boolean {
  return Math.abs(Date.parse(date) - Date.parse(otherDate)) <= PARTY_SPAN_DAYS * DAY_MS;
}

/** A calculation lists its dishes oldest first. */
export function lastDateOf({ dishes }: Pick<Calculation, "dishes">): string {
  return dishes.at(-1)?.date ?? "";
}

/** Sorts dates or timestamps. `localeCompare` is far slower on Hermes. */
export function laterFirst(a: string, b: string): number {
  return Number(a < b) - Number(a > b);
}
