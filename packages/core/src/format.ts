import { fromQuantity, isShortDecimal } from "./exact/fraction";

export function groupThousands(value: number): string {
  return String(value).replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ","));
}

/** Whole yen, halves away from zero, and never "−¥0". */
export function formatYen(yen: number): string {
  const size = Math.round(Math.abs(yen));
  return `${yen < 0 && size > 0 ? "−" : ""}¥${groupThousands(size)}`;
}

/** Text that `parseQuantity` reads back as the same number: "0.5", "1/3", "1 2/3". */
export function formatQuantity(value: number): string {
  if (isShortDecimal(value)) return String(value);
  const { top, bottom } = fromQuantity(value);
  if (bottom > 1_000_000n) return String(value);
  return `${top > bottom ? `${top / bottom} ` : ""}${top % bottom}/${bottom}`;
}

export function withUnit(value: number, unit: string): string {
  return `${formatQuantity(value)} ${unit}`.trimEnd();
}

/** "2 of 3 pcs" */
export function formatUsage(row: { usedQty: number; purchasedQty: number; unit: string }): string {
  return `${formatQuantity(row.usedQty)} of ${withUnit(row.purchasedQty, row.unit)}`;
}

/** Reads 0% or 100% only when the part is exactly none or all. */
export function formatPercent(part: number, whole: number): string {
  const percent = (part * 100) / whole;
  if (percent > 0 && percent < 1) return "under 1%";
  return `${part < whole ? Math.min(99, Math.round(percent)) : 100}%`;
}

/** "1 dish", "2 dishes" */
export function countOf(count: number, one: string, many: string = `${one}s`): string {
  return `${groupThousands(count)} ${count === 1 ? one : many}`;
}
