import type { Ingredient } from "@splitter/core";
import type { Stores } from "./stored/write-action";

/** Replaces each row with the same id, or adds it at the end. */
export function upsert<Row extends { id: string }>(rows: readonly Row[], ...changed: Row[]): Row[] {
  const next = rows.slice();
  for (const row of changed) {
    const index = next.findIndex(({ id }) => id === row.id);
    next[index < 0 ? next.length : index] = row;
  }
  return next;
}

export function without<Row extends { id: string }>(rows: readonly Row[], id: string): Row[] {
  return rows.filter((row) => row.id !== id);
}

export function upsertRows(
  rows: readonly Ingredient[],
  changed: readonly Ingredient[],
): Ingredient[] {
  const updatedAt = new Date().toISOString();
  return upsert(rows, ...changed.map((row) => ({ ...row, updatedAt })));
}

/** In one write: takes rows away, and stores those that lose their match by it. */
export function removeRows(
  stores: Stores,
  isGone: (row: Ingredient) => boolean,
  unmatched: readonly Ingredient[],
): void {
  if (unmatched.length === 0) stores.remove("ingredients", isGone);
  else
    stores.update("ingredients", (rows) =>
      upsertRows(rows, unmatched).filter((row) => !isGone(row)),
    );
}
