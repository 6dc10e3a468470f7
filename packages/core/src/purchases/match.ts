// Bringing a receipt's lines to its printed total, which coupons and tills' rounding move.

import type { Ingredient } from "../model";
import { type Parsed, refuse } from "../parsing/parsed";
import { parsePrice } from "../parsing/price";
import { type PurchaseBook, receiptOf } from "./book";
import { isSameRow, type Purchase, purchaseIdOf, unmatchedYenOf } from "./purchase";

/**
 * Scales whole-yen prices in proportion so that they sum to the total. Each is rounded down, and
 * spare yen go to the largest remainder, then the earlier line. The prices must not all be 0.
 */
export function matchTotal(prices: readonly number[], totalYen: number): number[] {
  const sum = prices.reduce((all, yen) => all + yen, 0);
  if (sum === totalYen) return [...prices];
  if (sum === 0) throw new RangeError("Lines of ¥0 cannot be scaled");
  const lines = prices.map((yen, place) => {
    const remainder = (yen * totalYen) % sum;
    return { place, remainder, yen: (yen * totalYen - remainder) / sum };
  });
  const spareYen = lines.reduce((left, { yen }) => left - yen, totalYen);
  const ranked = [...lines].sort((a, b) => b.remainder - a.remainder || a.place - b.place);
  for (const line of ranked.slice(0, spareYen)) line.yen += 1;
  return lines.map(({ yen }) => yen);
}

export function unmatched(row: Ingredient): Ingredient {
  const { matchId, unmatchedYen, ...plain } = row;
  return { ...plain, priceYen: unmatchedYenOf(row) };
}

/** All rows of every match that one of these rows is in. */
function matchedWith(rows: readonly Ingredient[], book: PurchaseBook): Ingredient[] {
  const matchIds = new Set(rows.flatMap((row) => row.matchId ?? []));
  return [...matchIds].flatMap((id) => book.rowsOfMatch(id));
}

/** A receipt, with any line that was matched along with it and has moved to another day since. */
export function linesToMatch(book: PurchaseBook, buyerId: string, date: string): Purchase[] {
  const lines = receiptOf(book, buyerId, date);
  const movedIds = new Set(matchedWith(lines.flat(), book).map(purchaseIdOf));
  for (const [first] of lines) movedIds.delete(purchaseIdOf(first));
  return [...lines, ...[...movedIds].map((id) => book.rowsOfPurchase(id) as Purchase)];
}

/** Undefined if none of these lines is matched. */
export function linesOfLastMatch(lines: readonly Purchase[]): Purchase[] | undefined {
  const matchId = lines.findLast(([first]) => first.matchId)?.[0].matchId;
  return matchId ? lines.filter(([first]) => first.matchId === matchId) : undefined;
}

export type MatchPlan = {
  /** Of the lines' unmatched prices, from which matching always starts. */
  sumYen: number;
  total: Parsed<number>;
  /** The rows that matching changes. That undoes any other match that the lines were in. */
  rows: Ingredient[];
  /** The rows as they would be with the lines' matches undone. */
  undoRows: Ingredient[];
  /**
   * Above the lines by more than a till's rounding, an item may be missing that is not the guests'
   * to pay. Over a fifth below them, the total is likely a typo.
   */
  doubt?: "high" | "low";
};

function readTotal(text: string, sumYen: number): Parsed<number> {
  const total = parsePrice(text);
  if (!total.ok) return total.reason === "price-missing" ? refuse("total-missing") : total;
  return sumYen === 0 ? refuse("nothing-to-match") : total;
}

export function planMatch(
  lines: readonly Purchase[],
  totalText: string,
  book: PurchaseBook,
): MatchPlan {
  const prices = lines.map(([first]) => unmatchedYenOf(first));
  const sumYen = prices.reduce((sum, yen) => sum + yen, 0);
  const total = readTotal(totalText, sumYen);
  const matchedRows = matchedWith(lines.flat(), book);
  const undoRows = matchedRows.map(unmatched);
  if (!total.ok) return { sumYen, total, rows: [], undoRows };

  const after = new Map(undoRows.map((row) => [row.id, row]));
  if (total.value !== sumYen) {
    // A line is in one match at most, so the first one's id is free to name this one.
    const matchId = lines[0] && purchaseIdOf(lines[0][0]);
    matchTotal(prices, total.value).forEach((priceYen, place) => {
      for (const row of lines[place] ?? [])
        after.set(row.id, { ...row, priceYen, matchId, unmatchedYen: prices[place] });
    });
  }
  const stored = [...matchedRows, ...lines.flat()];
  return {
    sumYen,
    total,
    undoRows,
    rows: [...after.values()].filter(
      (row) => !stored.some((old) => old.id === row.id && isSameRow(old, row)),
    ),
    ...(total.value - sumYen > lines.length && { doubt: "high" }),
    ...(total.value * 5 < sumYen * 4 && { doubt: "low" }),
  };
}

/** The rows that lose their match if these go, at their unmatched prices. */
export function unmatchedByDeleting(gone: readonly Ingredient[], book: PurchaseBook): Ingredient[] {
  const stays = (row: Ingredient): boolean => !gone.some(({ id }) => id === row.id);
  const lastRows = gone.filter(
    (row) => row.matchId && !book.rowsOfPurchase(purchaseIdOf(row)).some(stays),
  );
  return matchedWith(lastRows, book).filter(stays).map(unmatched);
}
