import { atom, type WritableAtom } from "jotai";
import { type Collections, FORMAT_VERSION, isNewerFormat, slots, versionSlot } from "./slots";

/** A write that a retry would not help. Its message is for the user. */
export class Refusal extends Error {}

export type Stores = {
  read<Key extends keyof Collections>(key: Key): Collections[Key];
  /** Reads the key afresh and stores what `change` makes of it. */
  update<Key extends keyof Collections>(
    key: Key,
    change: (latest: Collections[Key]) => Collections[Key],
  ): void;
  hasEverBeenDamaged(key: keyof Collections): boolean;
};

export type Action<Args extends unknown[], Result = void> = WritableAtom<null, Args, Result>;

/** The only way to stored data for code that changes it. The action throws if a write fails. */
export function writeAction<Args extends unknown[], Result>(
  run: (stores: Stores, ...args: Args) => Result,
): Action<Args, Result> {
  return atom(null, (get, set, ...args: Args) => {
    const stores: Stores = {
      read: (key) => slots[key].readLatest(get, set),
      hasEverBeenDamaged: (key) => slots[key].hasEverBeenDamaged(get),
      update: (key, change) => {
        const version = versionSlot.readLatest(get, set);
        if (isNewerFormat(version)) throw new Refusal("Update the app to make changes");
        const next = change(stores.read(key));
        if (version === undefined) versionSlot.write(get, set, FORMAT_VERSION);
        slots[key].write(get, set, next);
      },
    };
    return run(stores, ...args);
  });
}

/** Replaces the row with the same id, or adds it at the end. */
export function upsert<Row extends { id: string }>(rows: readonly Row[], row: Row): Row[] {
  const next = rows.slice();
  const index = rows.findIndex(({ id }) => id === row.id);
  next[index < 0 ? rows.length : index] = row;
  return next;
}

export function without<Row extends { id: string }>(rows: readonly Row[], id: string): Row[] {
  return rows.filter((row) => row.id !== id);
}

/** For tidying up after a write, where a failure leaves only harmless leftovers. */
export function ifPossible(step: () => void): void {
  try {
    step();
  } catch {
    // The caller's outcome is already decided.
  }
}
