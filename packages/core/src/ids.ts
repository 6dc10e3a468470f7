export function withoutIds(list: readonly string[], ids: readonly string[]): string[] {
  const gone = new Set(ids);
  return list.filter((id) => !gone.has(id));
}

export function withIds(list: readonly string[], ids: readonly string[]): string[] {
  return [...new Set([...list, ...ids])];
}

export function idsOf(records: readonly { id: string }[]): string[] {
  return records.map(({ id }) => id);
}
