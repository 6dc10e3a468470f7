import { FORMAT_VERSION } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { Refusal } from "./refusal";
import { readField, splitAtRecords } from "./salvage";
import { STORED_KEYS, type StoredKey, slots } from "./slots";
import { type Action, readAll, reloadStoredAtom, writeAction } from "./write-action";

const TELLING_FIELDS = ["id", "name", "dishId", "buyerId", "priceYen", "date"] as const;

/** As much of an unreadable record as can be made out. */
export type LostRecord = Partial<Record<(typeof TELLING_FIELDS)[number], string>>;
export type Damage = { key: StoredKey; lost: LostRecord[] };

/** Leaves out what is intact in the store, as the twin of a doubled record is. */
function lostRecordsIn(texts: readonly string[], stored: unknown): LostRecord[] {
  if (!Array.isArray(stored)) return [];
  const intact = new Map<unknown, Record<string, unknown>>(stored.map((row) => [row.id, row]));
  return texts.flatMap(splitAtRecords).flatMap((text) => {
    const found = TELLING_FIELDS.map((field) => [field, readField(text, field)] as const).filter(
      ([, value]) => value !== undefined,
    );
    const record: LostRecord = Object.fromEntries(found);
    const twin = intact.get(record.id);
    return found.every(([field, value]) => String(twin?.[field]) === value) ? [] : record;
  });
}

export const isNewerFormatAtom: Atom<boolean> = atom(
  (get) => get(slots.formatVersion.valueAtom) > FORMAT_VERSION,
);

const dismissedAtom = atom((get) => get(slots.settings.valueAtom).dismissedUnread);

/** What could not be read, until the user dismisses it. */
export const damagesAtom: Atom<readonly Damage[]> = atom((get) =>
  STORED_KEYS.flatMap((key) => {
    const slot = slots[key];
    const texts = get(slot.unreadAtom).slice(get(dismissedAtom)?.[key]);
    if (texts.length === 0 && !get(slot.readThrewAtom)) return [];
    return { key, lost: lostRecordsIn(texts, get<unknown>(slot.valueAtom)) };
  }),
);

export const isDamagedAtom: Atom<(key: StoredKey) => boolean> = atom((get) => {
  const damages = get(damagesAtom);
  return (key) => damages.some((damage) => damage.key === key);
});

export const hasUnreadAtom: Atom<boolean> = atom((get) =>
  STORED_KEYS.some((key) => get(slots[key].unreadAtom).length > 0),
);

const setDismissedAtom = writeAction(
  (stores, dismissedUnread: Record<string, number> | undefined) =>
    stores.update("settings", (settings) => ({ ...settings, dismissedUnread })),
);

export const dismissDamageAtom: Action<[]> = atom(null, (get, set) => {
  const counts = STORED_KEYS.map((key) => [key, get(slots[key].unreadAtom).length]);
  set(setDismissedAtom, Object.fromEntries(counts));
});

export const discardUnreadAtom: Action<[]> = atom(null, (get, set) => {
  readAll(get, set);
  if (get(isNewerFormatAtom)) throw new Refusal({ reason: "newer-format" });
  // First, or a stop would leave counts that hide the next damage.
  if (get(dismissedAtom)) set(setDismissedAtom, undefined);
  try {
    for (const key of STORED_KEYS) slots[key].discardUnread(get);
  } finally {
    set(reloadStoredAtom);
  }
});
