import { groupBy } from "../group-by";
import {
  type CalcLine,
  type Report,
  ROUNDING_UNITS,
  type RoundingUnit,
  type Settlement,
} from "../model";
import { type BoughtUsage, tallySpending } from "./spending";

/** Those who have one balance between them. Most often that is one person. */
export type Household = {
  head: CalcLine;
  /** Who pays with the head. */
  others: CalcLine[];
  /** The balance before rounding to the unit, in whole yen. */
  unroundedYen: number;
  /** What rounding gave them (positive) or cost them (negative), in whole yen. */
  shiftYen: number;
  /** The same, with its fraction. */
  exactShiftYen: number;
};

export function householdsOf(lines: readonly CalcLine[]): Household[] {
  const byHead = groupBy(lines, (line) => line.paysWithId);
  return (byHead.get(undefined) ?? []).map((head) => {
    const others = byHead.get(head.participantId) ?? [];
    const paid = others.reduce((sum, line) => sum + line.paidYen, head.paidYen);
    const share = others.reduce((sum, line) => sum + line.shareYen, head.shareYen);
    const toWholeYen = (yen: number): number => {
      // Lifts an exact half that the doubles hold a hair short.
      const size = Math.round(Math.abs(yen) + (paid + share) * 32 * Number.EPSILON);
      return yen < 0 ? 0 - size : size;
    };
    const exactShiftYen = head.balanceYen - (paid - share);
    return {
      head,
      others,
      unroundedYen: toWholeYen(paid - share),
      shiftYen: toWholeYen(exactShiftYen),
      exactShiftYen,
    };
  });
}

export type Outcome =
  | "transfers"
  | "paid-up"
  | "nothing-to-settle"
  | "one-person"
  | "one-household"
  | "even"
  | "rounded-away";

export function outcomeOf(report: Settlement & Pick<Report, "payments">): Outcome {
  if (report.transfers.length > 0) return "transfers";
  if (report.totalYen === 0) return "nothing-to-settle";
  if (report.payments?.length) return "paid-up";
  if (report.lines.length === 1) return "one-person";
  const households = householdsOf(report.lines);
  if (households.length === 1) return "one-household";
  return households.every(({ shiftYen }) => shiftYen === 0) ? "even" : "rounded-away";
}

export type Shift = { name: string; shiftYen: number };

/** Who rounding moves most. Ties: someone who loses by it, then earlier in the list. */
export function largestShift(lines: readonly CalcLine[]): Shift {
  return householdsOf(lines).reduce(
    (most, { head, shiftYen }) => {
      const lead = Math.abs(shiftYen) - Math.abs(most.shiftYen) || most.shiftYen - shiftYen;
      return lead > 0 ? { name: head.nameSnapshot, shiftYen } : most;
    },
    { name: "", shiftYen: 0 },
  );
}

/**
 * Those whom rounding moves by more than small change: by a whole unit, or from being owed most of
 * a unit to nothing. If it leaves no balance at all, that is everyone who was owed something.
 */
export function harshShifts(lines: readonly CalcLine[], unit: RoundingUnit): Shift[] {
  const isAllGone = lines.every(({ balanceYen }) => balanceYen === 0);
  return householdsOf(lines)
    .filter(
      ({ head, shiftYen, exactShiftYen }) =>
        // A double may hold a whole unit a hair short.
        Math.abs(exactShiftYen) > unit - 1e-6 ||
        (head.balanceYen === 0 && -shiftYen > (isAllGone ? 0 : unit / 2)),
    )
    .map(({ head, shiftYen }) => ({ name: head.nameSnapshot, shiftYen }));
}

/** The largest smaller unit that is harsh on nobody, or else one yen. */
export function findGentlerUnit(
  unit: RoundingUnit,
  linesAt: (unit: RoundingUnit) => readonly CalcLine[],
): RoundingUnit | undefined {
  return ROUNDING_UNITS.filter((candidate) => candidate < unit)
    .reverse()
    .find((smaller) => smaller === 1 || harshShifts(linesAt(smaller), smaller).length === 0);
}

/** Whether today's rows still give a report's dish totals, and what each person paid. */
export function stillAddsUp(
  report: Report,
  rowsOf: (dishId: string) => readonly BoughtUsage[],
): boolean {
  const { byBuyer, byDish } = tallySpending(report.dishIds.flatMap((id) => rowsOf(id)));
  return (
    report.dishes.every(
      (dish) => Math.round(byDish().get(dish.dishId)?.yen ?? 0) === dish.totalYen,
    ) &&
    report.lines.every(
      (line) => Math.abs((byBuyer.get(line.participantId)?.yen ?? 0) - line.paidYen) < 0.001,
    )
  );
}
