import type { CalcLine, UnsavedCalculation } from "../model";

export type Change =
  | { of: "dishes"; dishes: { name: string; changeYen: number }[] }
  | { of: "buyers" | "shares" | "households" | "rounding" | "nothing" };

/** What a guest would most want to know about a correction. */
export function changeBetween(before: UnsavedCalculation, after: UnsavedCalculation): Change {
  const byDish = new Map(
    before.dishes.map(({ dishId, name, totalYen }) => [dishId, { name, changeYen: -totalYen }]),
  );
  for (const { dishId, name, totalYen } of after.dishes)
    byDish.set(dishId, { name, changeYen: totalYen + (byDish.get(dishId)?.changeYen ?? 0) });
  const dishes = [...byDish.values()].filter(({ changeYen }) => changeYen !== 0);
  if (dishes.length > 0) return { of: "dishes", dishes };

  const differs = (figureOf: (line: CalcLine) => unknown): boolean => {
    const figures = ({ lines }: UnsavedCalculation): string =>
      lines.flatMap((line) => (figureOf(line) ? [line.participantId, figureOf(line)] : [])).join();
    return figures(before) !== figures(after);
  };
  if (differs((line) => Math.round(line.paidYen))) return { of: "buyers" };
  if (differs((line) => Math.round(line.shareYen))) return { of: "shares" };
  if (differs((line) => line.paysWithId)) return { of: "households" };
  return { of: differs((line) => line.balanceYen) ? "rounding" : "nothing" };
}
