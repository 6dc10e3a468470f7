import { isStoreFull } from "@splitter/app/device/storage/types";
import { FORMAT_VERSION, migrate } from "@splitter/core";
import { atom, type Getter, type Setter, type WritableAtom } from "jotai";
import { ifPossible } from "./if-possible";
import { Refusal } from "./refusal";
import { STORED_KEYS, type Stored, type StoredKey, slots } from "./slots";

export type Action<Args extends unknown[], Result = void> = WritableAtom<null, Args, Result>;

export type Stores = {
  read<Key extends StoredKey>(key: Key): Stored[Key];
  /** Reads the key afresh and stores what `change` makes of it. */
  update<Key extends StoredKey>(key: Key, change: (latest: Stored[Key]) => Stored[Key]): void;
  hasUnread(key: StoredKey): boolean;
};

export function readAll(get: Getter, set: Setter): Stored {
  return Object.fromEntries(
    STORED_KEYS.map((key) => [key, slots[key].readLatest(get, set)]),
  ) as Stored;
}

/** The version is written last, so after a stop the migration simply runs again. */
function upgrade(get: Getter, set: Setter): void {
  const version = slots.formatVersion.readLatest(get, set);
  if (version === FORMAT_VERSION) return;
  if (version > FORMAT_VERSION) throw new Refusal({ reason: "newer-format" });

  const before = readAll(get, set);
  const after: Stored = { ...migrate(before, version), formatVersion: version };
  const store = <Key extends StoredKey>(key: Key): void => {
    if (after[key] !== before[key]) slots[key].write(get, set, after[key]);
  };
  try {
    STORED_KEYS.forEach(store);
  } catch (error) {
    // Format 2 only adds links, which change no figure. Insisting on them in a full store would
    // block the very deletes that make room.
    if (!isStoreFull(error)) throw error;
  }
  slots.formatVersion.write(get, set, FORMAT_VERSION);
}

/** The only way to stored data for code that changes it. The action throws if a write fails. */
export function writeAction<Args extends unknown[], Result>(
  run: (stores: Stores, ...args: Args) => Result,
): Action<Args, Result> {
  return atom(null, (get, set, ...args: Args) => {
    upgrade(get, set);
    const stores: Stores = {
      read: (key) => slots[key].readLatest(get, set),
      update: (key, change) => slots[key].write(get, set, change(stores.read(key))),
      hasUnread: (key) => get(slots[key].unreadAtom).length > 0,
    };
    return run(stores, ...args);
  });
}

/** Older data can be shown as it is, and the next write tries again. */
export const openStoredAtom: Action<[]> = atom(null, (get, set) =>
  ifPossible(() => upgrade(get, set)),
);

export const reloadStoredAtom: Action<[]> = atom(null, (get, set) => {
  for (const slot of Object.values(slots)) ifPossible(() => slot.readLatest(get, set));
});
