import { type Collections, FORMAT_VERSION } from "@splitter/core";
import { atom, type Getter, type Setter, type WritableAtom } from "jotai";
import { current } from "./current";
import { ifPossible } from "./if-possible";
import { Refusal } from "./refusal";
import type { Slot } from "./slot";
import { COLLECTION_KEYS, type StoredKey, slots } from "./slots";

export type Action<Args extends unknown[], Result = void> = WritableAtom<null, Args, Result>;

type ListKey = Exclude<keyof Collections, "settings">;

export type Stores = {
  read<Key extends keyof Collections>(key: Key): Collections[Key];
  /** Reads the key afresh and stores what `change` makes of it. */
  update<Key extends keyof Collections>(
    key: Key,
    change: (latest: Collections[Key]) => Collections[Key],
  ): void;
  /** It takes no room, so it also works in a store that is too full to be migrated. */
  remove<Key extends ListKey>(
    key: Key,
    isGone: (record: Collections[Key][number]) => boolean,
  ): void;
  hasUnread(key: StoredKey): boolean;
};

function slotOf<Value>(key: StoredKey): Slot<Value> {
  return slots[key] as Slot<unknown> as Slot<Value>;
}

/** Throws if a key cannot be read. */
export function readAll(get: Getter, set: Setter): Collections {
  for (const slot of Object.values(slots)) slot.readLatest(get, set);
  const collections = COLLECTION_KEYS.map((key) => [key, get<unknown>(current[key])]);
  return Object.fromEntries(collections) as Collections;
}

/** The version is written last, so after a stop or a failure the migration simply runs again. */
function storeMigration(get: Getter, set: Setter): void {
  if (slots.formatVersion.readLatest(get, set) >= FORMAT_VERSION) return;
  const migrated = readAll(get, set);
  for (const key of COLLECTION_KEYS) {
    const slot = slotOf(key);
    if (migrated[key] !== get(slot.valueAtom)) slot.write(get, set, migrated[key]);
  }
  slots.formatVersion.write(get, set, FORMAT_VERSION);
}

/** The only way to stored data for code that changes it. The action throws if a write fails. */
export function writeAction<Args extends unknown[], Result>(
  run: (stores: Stores, ...args: Args) => Result,
): Action<Args, Result> {
  return atom(null, (get, set, ...args: Args) => {
    if (slots.formatVersion.readLatest(get, set) > FORMAT_VERSION)
      throw new Refusal({ reason: "newer-format" });
    const stores: Stores = {
      read: (key) => {
        slots[key].readLatest(get, set);
        return get(current[key]);
      },
      update: (key, change) => {
        storeMigration(get, set);
        slotOf(key).write(get, set, change(stores.read(key)));
      },
      remove: (key, isGone) => {
        const ids = new Set<string>();
        for (const record of stores.read(key)) if (isGone(record)) ids.add(record.id);
        if (ids.size === 0) return;
        const slot = slotOf<readonly { id: string }[]>(key);
        const kept = get(slot.valueAtom).filter(({ id }) => !ids.has(id));
        slot.write(get, set, kept);
      },
      hasUnread: (key) => get(slots[key].unreadAtom).length > 0,
    };
    return run(stores, ...args);
  });
}

/** If this fails, the next write tries again. */
export const openStoredAtom: Action<[]> = atom(null, (get, set) =>
  ifPossible(() => storeMigration(get, set)),
);

export const reloadStoredAtom: Action<[]> = atom(null, (get, set) => {
  for (const slot of Object.values(slots)) ifPossible(() => slot.readLatest(get, set));
});
