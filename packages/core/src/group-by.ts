/** Hermes has no `Map.groupBy`, and runs a counted loop much faster than `for…of`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  let lastKey: Key | undefined;
  let group: Item[] | undefined;
  for (let index = 0; index < items.length; index += 1) {
    const item = items[index] as Item;
    const key = keyOf(item);
    // Neighbours mostly belong together, which spares the look-up.
    if (key !== lastKey) group = groups.get(key);
    lastKey = key;
    if (!group) {
      group = [];
      groups.set(key, group);
    }
    group.push(item);
  }
  return groups;
}
