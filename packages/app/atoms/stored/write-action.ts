import { type Collections, FORMAT_VERSION } from "@splitter/core";
import { atom, type Getter, type Setter, type WritableAtom } from "jotai";
import { current, migrated } from "./current";
import { ifPossible } from "./if-possible";
import { Refusal } from "./refusal";
import { COLLECTION_KEYS, slotOf, slots } from "./slots";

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
};

/** Reads every key again, and throws if one cannot be read. */
export function readAll(get: Getter, set: Setter): void {
  for (const slot of Object.values(slots)) slot.readLatest(get, set);
}

/** The version is written last, so after a stop or a failure the migration simply runs again. */
function storeMigration(get: Getter, set: Setter): void {
  if (slots.formatVersion.readLatest(get, set) >= FORMAT_VERSION) return;
  readAll(get, set);
  const values = COLLECTION_KEYS.map((key) => [slotOf(key), get<unknown>(migrated[key])] as const);
  for (const [slot, value] of values)
    if (value !== get(slot.valueAtom)) slot.write(get, set, value);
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
        const known = get<unknown>(slots[key].valueAtom);
        // Another tab has saved, and what screens see of one key can depend on the others.
        if (slots[key].readLatest(get, set) !== known) set(reloadStoredAtom);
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
