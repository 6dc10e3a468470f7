import dayjs from "dayjs";

/** Today on this device's calendar, as YYYY-MM-DD. It never passes through UTC. */
export function today(): string {
  return dayjs().format("YYYY-MM-DD");
}

/** Takes a YYYY-MM-DD date, which reads the same in every time zone, or a timestamp. */
export function formatDate(date: string): string {
  return dayjs(date).format("MMM D, YYYY");
}

export function formatDateRange(dates: readonly string[]): string {
  const sorted = [...new Set(dates)].sort();
  const ends = sorted.filter((_, index) => index === 0 || index === sorted.length - 1);
  return ends.map(formatDate).join(" – ");
}
