import { type Amount, compareToYen, minus, roundToUnit } from "../exact/amount";

type Balance = { readonly exact: Amount; yen: number };
/** Positive when the first has the better claim. */
type Ranking = (a: Balance, b: Balance) => number;

const byExact: Ranking = (a, b) => compareToYen(minus(a.exact, b.exact), 0);

const largestReceiver: Ranking = (a, b) => a.yen - b.yen || byExact(b, a);

const furthestBelowExact: Ranking = (a, b) => {
  const gap = compareToYen(minus(a.exact, b.exact), a.yen - b.yen);
  if (gap !== 0) return gap;
  const aPays = compareToYen(a.exact, 0) < 0;
  const bPays = compareToYen(b.exact, 0) < 0;
  if (aPays !== bPays) return aPays ? 1 : -1;
  return aPays ? byExact(b, a) : byExact(a, b);
};

/** Multiples of the unit that sum to zero. docs/arithmetic.md gives the rule and its reasons. */
export function roundBalances(exactBalances: readonly Amount[], unit: number): number[] {
  const balances: Balance[] = exactBalances.map((exact) => ({
    exact,
    yen: roundToUnit(exact, unit),
  }));
  const excess = balances.reduce((sum, { yen }) => sum + yen, 0);
  const ranking = excess > 0 ? largestReceiver : furthestBelowExact;

  for (let units = Math.abs(excess) / unit; units > 0; units -= 1) {
    const chosen = balances.reduce((best, later) => (ranking(later, best) >= 0 ? later : best));
    chosen.yen -= Math.sign(excess) * unit;
  }
  return balances.map(({ yen }) => yen);
}
