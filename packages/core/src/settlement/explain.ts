import { type CalcLine, ROUNDING_UNITS, type RoundingUnit, type Settlement } from "../model";

/** What rounding gave a person (positive) or cost them (negative), in whole yen. */
export function roundingShiftYen({ paidYen, shareYen, balanceYen }: CalcLine): number {
  const shift = balanceYen - (paidYen - shareYen);
  // Lifts an exact half that the doubles hold a hair short.
  const slack = (paidYen + shareYen) * 32 * Number.EPSILON;
  const size = Math.round(Math.abs(shift) + slack);
  return shift < 0 ? 0 - size : size;
}

export function sumOfRatios(people: readonly { ratio: number }[]): number {
  return people.reduce((sum, { ratio }) => sum + ratio, 0);
}

export type Outcome = "transfers" | "nothing-to-settle" | "one-person" | "even" | "rounded-away";

export function outcomeOf({ totalYen, lines, transfers }: Settlement): Outcome {
  if (transfers.length > 0) return "transfers";
  if (totalYen === 0) return "nothing-to-settle";
  if (lines.length === 1) return "one-person";
  return lines.every((line) => roundingShiftYen(line) === 0) ? "even" : "rounded-away";
}

export type LargestShift = { name: string; shiftYen: number };

/** Who rounding moves most. Ties: someone who loses by it, then earlier in the list. */
export function largestShift({ lines }: Pick<Settlement, "lines">): LargestShift {
  return lines.reduce(
    (most, line) => {
      const shiftYen = roundingShiftYen(line);
      const lead = Math.abs(shiftYen) - Math.abs(most.shiftYen) || most.shiftYen - shiftYen;
      return lead > 0 ? { name: line.nameSnapshot, shiftYen } : most;
    },
    { name: "", shiftYen: 0 },
  );
}

export type GentlerUnit = LargestShift & { unit: RoundingUnit };

/** When someone is moved by a whole unit or more: the largest smaller unit that moves less. */
export function findGentlerUnit(
  unit: RoundingUnit,
  { shiftYen }: LargestShift,
  settleAt: (unit: RoundingUnit) => Settlement,
): GentlerUnit | undefined {
  const worst = Math.abs(shiftYen);
  if (worst < unit) return undefined;
  for (const smaller of ROUNDING_UNITS.filter((candidate) => candidate < unit).reverse()) {
    const shift = largestShift(settleAt(smaller));
    if (Math.abs(shift.shiftYen) < worst) return { ...shift, unit: smaller };
  }
  return undefined;
}
