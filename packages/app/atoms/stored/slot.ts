import { deviceStorage } from "@splitter/app/device/storage";
import type { DeviceStorage } from "@splitter/app/device/storage/types";
import { type Atom, atom, type Getter, type PrimitiveAtom, type Setter } from "jotai";
import { atomWithDefault } from "jotai/utils";
import type { Codec, Stored } from "./codecs";

export const storageAtom: PrimitiveAtom<DeviceStorage> = atom(deviceStorage);

/** What went wrong in reading a key. It outlasts the next save, so that the user can see it. */
export type Damage = { recordCount?: number };

type Snapshot<Value> = Stored<Value> & { damage?: Damage; readThrew?: true };

/** One storage key, and the atom that mirrors it. */
export type Slot<Value> = {
  valueAtom: Atom<Value>;
  damageAtom: Atom<Damage | undefined>;
  /** Reads the key again, since another tab may have saved. Throws if it cannot be read. */
  readLatest(get: Getter, set: Setter): Value;
  /** Follows `readLatest`. Stores first, so the screen never shows what was not saved. */
  write(get: Getter, set: Setter, next: Value): void;
  hasEverBeenDamaged(get: Getter): boolean;
};

function asideKey(key: string, copy: number): string {
  return `unread.${key}.${copy}`;
}

function setAside(storage: DeviceStorage, key: string, text: string): void {
  for (let copy = 1; ; copy += 1) {
    const kept = storage.get(asideKey(key, copy));
    if (kept === undefined) storage.set(asideKey(key, copy), text);
    if (kept === undefined || kept === text) return;
  }
}

export function createSlot<Value>(key: string, codec: Codec<Value>): Slot<Value> {
  function toSnapshot(raw: string | undefined): Snapshot<Value> {
    if (raw === undefined) return { value: codec.empty };
    const decoded = codec.decode(raw);
    return { ...decoded, raw, damage: decoded.unread };
  }

  const snapshotAtom = atomWithDefault<Snapshot<Value>>((get) => {
    try {
      return toSnapshot(get(storageAtom).get(key));
    } catch {
      return { value: codec.empty, damage: {}, readThrew: true };
    }
  });

  return {
    valueAtom: atom((get) => get(snapshotAtom).value),
    damageAtom: atom((get) => get(snapshotAtom).damage),

    readLatest(get, set) {
      const known = get(snapshotAtom);
      const raw = get(storageAtom).get(key);
      if (raw !== known.raw || known.readThrew) set(snapshotAtom, toSnapshot(raw));
      return get(snapshotAtom).value;
    },

    write(get, set, next) {
      const storage = get(storageAtom);
      const before = get(snapshotAtom);
      if (before.unread) setAside(storage, key, before.unread.text);
      const raw = JSON.stringify(next);
      storage.set(key, raw);
      set(snapshotAtom, { value: next, raw, damage: before.damage });
    },

    hasEverBeenDamaged: (get) =>
      get(snapshotAtom).damage !== undefined ||
      get(storageAtom).get(asideKey(key, 1)) !== undefined,
  };
}
