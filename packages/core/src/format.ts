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
