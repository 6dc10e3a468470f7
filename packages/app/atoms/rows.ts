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
