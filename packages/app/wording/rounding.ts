import { formatYen, type RoundingUnit } from "@splitter/core";

export function roundingUnitLabel(unit: RoundingUnit): string {
  return unit === 1 ? "None (1 yen)" : formatYen(unit);
}

/** "¥17 better off" */
export function describeShift(shiftYen: number): string {
  return `${formatYen(Math.abs(shiftYen))} ${shiftYen > 0 ? "better" : "worse"} off`;
}
