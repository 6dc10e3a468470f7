import { groupBy } from "../group-by";
import { type CalcLine, ROUNDING_UNITS, type RoundingUnit } from "../model";

/** Those who have one balance between them. Most often that is one person. */
export type Household = {
  head: CalcLine;
  /** Who pays with the head. */
  others: CalcLine[];
  paidYen: number;
  shareYen: number;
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
      paidYen: paid,
      shareYen: share,
      unroundedYen: toWholeYen(paid - share),
      shiftYen: toWholeYen(exactShiftYen),
      exactShiftYen,
    };
  });
}

export type Shift = { name: string; shiftYen: number };

/** The furthest that rounding moves anyone, either way. */
export function largestShiftYen(lines: readonly CalcLine[]): number {
  return Math.max(0, ...householdsOf(lines).map(({ shiftYen }) => Math.abs(shiftYen)));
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
