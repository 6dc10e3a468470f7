import { deviceStorage } from "@splitter/app/device/storage";
import type { DeviceStorage } from "@splitter/app/device/storage/types";
import { type Atom, atom, type Getter, type PrimitiveAtom, type Setter } from "jotai";
import { atomWithDefault } from "jotai/utils";
import type { Codec, Decoded } from "./codecs";
import { type LostRecord, lostRecordsIn } from "./lost-records";
import { committed } from "./replace-all";
import { asideKey, readAside } from "./set-aside";

export const storageAtom: PrimitiveAtom<DeviceStorage> = atom(deviceStorage);
const committedAtom = atom((get) => committed(get(storageAtom)));

type Snapshot<Value> = Decoded<Value> & { raw?: string; aside: string[]; readThrew?: true };

const NO_TEXTS: readonly string[] = [];

/** One storage key, and the atoms that mirror it. */
export type Slot<Value> = {
  valueAtom: Atom<Value>;
  /** Every text of this key that could not be read, set aside or not, oldest first. */
  unreadAtom: Atom<readonly string[]>;
  lostAtom: Atom<readonly LostRecord[]>;
  readThrewAtom: Atom<boolean>;
  /** Reads the key again, since another tab may have saved. Throws if it cannot be read. */
  readLatest(get: Getter, set: Setter): Value;
  /** Follows `readLatest`. Stores first, so the screen never shows what was not saved. */
  write(get: Getter, set: Setter, next: Value): void;
  /** Follows `readLatest`. It sets nothing aside, so it also works in a full store. */
  discardUnread(get: Getter, kept: Value): void;
};

export function createSlot<Value>(key: string, codecAtom: Atom<Codec<Value>>): Slot<Value> {
  function read(get: Getter, known?: Snapshot<Value>): Snapshot<Value> {
    const storage = get(committedAtom);
    const codec = get(codecAtom);
    const raw = storage.get(key);
    const aside = readAside(storage, key);
    const isKnown =
      known && !known.readThrew && raw === known.raw && aside.join() === known.aside.join();
    if (isKnown) return known;
    return { ...(raw === undefined ? { value: codec.empty } : codec.decode(raw)), raw, aside };
  }

  const snapshotAtom = atomWithDefault<Snapshot<Value>>((get) => {
    try {
      return read(get);
    } catch (error) {
      console.warn(`Could not read ${key}`, error);
      return { value: get(codecAtom).empty, aside: [], readThrew: true };
    }
  });

  const unreadAtom = atom((get) => {
    const { aside, unread } = get(snapshotAtom);
    // A stop may have come between setting a text aside and overwriting it.
    if (unread !== undefined && unread !== aside.at(-1)) return [...aside, unread];
    return aside.length > 0 ? aside : NO_TEXTS;
  });

  return {
    valueAtom: atom((get) => get(snapshotAtom).value),
    unreadAtom,
    lostAtom: atom((get) => lostRecordsIn(key, get(unreadAtom))),
    readThrewAtom: atom((get) => get(snapshotAtom).readThrew ?? false),

    readLatest(get, set) {
      set(snapshotAtom, read(get, get(snapshotAtom)));
      return get(snapshotAtom).value;
    },

    write(get, set, next) {
      if (!get(codecAtom).accepts(next, get(snapshotAtom).value))
        throw new Error(`Would not be able to read ${key} again`);
      const storage = get(committedAtom);
      const aside = [...get(unreadAtom)];
      const index = get(snapshotAtom).aside.length;
      const unread = aside[index];
      if (unread !== undefined) storage.set(asideKey(key, index), unread);
      const raw = JSON.stringify(next);
      storage.set(key, raw);
      set(snapshotAtom, { value: next, raw, aside });
    },

    discardUnread(get, kept) {
      const storage = get(committedAtom);
      const { aside } = get(snapshotAtom);
      if (get(unreadAtom).length > 0) storage.set(key, JSON.stringify(kept));
      for (let index = aside.length - 1; index >= 0; index -= 1)
        storage.remove(asideKey(key, index));
    },
  };
}
