import { type Calculation, FORMAT_VERSION } from "@splitter/core";
import { type Atom, atom } from "jotai";
import { current } from "./current";
import type { LostRecord } from "./lost-records";
import { Refusal } from "./refusal";
import { STORED_KEYS, type StoredKey, slotOf, slots } from "./slots";
import { type Action, readAll, reloadStoredAtom, writeAction } from "./write-action";

/** Without any lost record, the key could not be read at all. */
export type Damage = { key: StoredKey; lost: LostRecord[] };

/** For each key that matters to a screen: all of it, or which of its lost records. */
export type Concerns = Partial<Record<StoredKey, true | ((record: LostRecord) => boolean)>>;

/** A record that belongs to one of these ids, or for all anyone can tell might. */
export function mayBelongTo(
  field: string,
  ids: readonly string[],
): (record: LostRecord) => boolean {
  return (record) =>
    !record.isWhole || !/\D/.test(record.field(field) ?? "") || ids.some(record.mentions);
}

/** A saved bill needs no dish or row, only its payments and any later version. */
export function concernsOfBill({ billId, createdAt }: Calculation): Concerns {
  return {
    payments: mayBelongTo("billId", [billId]),
    calculations: ({ mentions, field }) =>
      mentions(billId) && !(Date.parse(field("createdAt") ?? "") < Date.parse(createdAt)),
  };
}

/** A calculation is short without its dishes' rows, and one that was lost may have charged them. */
export function concernsOfDraft(dishIds: readonly string[], corrected?: Calculation): Concerns {
  return {
    ingredients: mayBelongTo("dishId", dishIds),
    calculations: ({ mentions }) => dishIds.some(mentions),
    ...(corrected && concernsOfBill(corrected)),
  };
}

export const isNewerFormatAtom: Atom<boolean> = atom(
  (get) => get(slots.formatVersion.valueAtom) > FORMAT_VERSION,
);

const dismissedAtom = atom((get) => get(current.settings).dismissedDamage);

/** What could not be read, until the user dismisses it. */
export const damagesAtom: Atom<readonly Damage[]> = atom((get) => {
  const dismissed = new Set(get(dismissedAtom));
  return STORED_KEYS.flatMap((key) => {
    const lost = get(slots[key].lostAtom).filter(({ fingerprint }) => !dismissed.has(fingerprint));
    return lost.length > 0 || get(slots[key].readThrewAtom) ? { key, lost } : [];
  });
});

export function damagesAmong(damages: readonly Damage[], concerns: Concerns): Damage[] {
  return damages.flatMap(({ key, lost }) => {
    const concern = concerns[key];
    const own = lost.filter((record) => concern === true || concern?.(record));
    return concern && (own.length > 0 || lost.length === 0) ? { key, lost: own } : [];
  });
}

export const isDamagedAtom: Atom<(key: StoredKey) => boolean> = atom((get) => {
  const damages = get(damagesAtom);
  return (key) => damages.some((damage) => damage.key === key);
});

export const hasUnreadAtom: Atom<boolean> = atom((get) =>
  STORED_KEYS.some((key) => get(slots[key].unreadAtom).length > 0),
);

/** It covers only the text that was shown, so any further damage is reported. */
export const dismissDamageAtom: Action<[shown: readonly Damage[]]> = writeAction((stores, shown) =>
  stores.update("settings", ({ dismissedDamage = [], ...settings }) => ({
    ...settings,
    dismissedDamage: [
      ...dismissedDamage,
      ...shown.flatMap(({ lost }) => lost.map((record) => record.fingerprint)),
    ],
  })),
);

const forgetDismissalsAtom = writeAction((stores) =>
  stores.update("settings", ({ dismissedDamage, ...settings }) => settings),
);

export const discardUnreadAtom: Action<[]> = atom(null, (get, set) => {
  readAll(get, set);
  if (get(isNewerFormatAtom)) throw new Refusal({ reason: "newer-format" });
  if (get(dismissedAtom)) set(forgetDismissalsAtom);
  try {
    for (const key of STORED_KEYS) {
      // Stand-ins become records, since they are made from the text that goes.
      const keptAtom =
        key === "dishes" || key === "participants" ? current[key] : slots[key].valueAtom;
      slotOf(key).discardUnread(get, get<unknown>(keptAtom));
    }
  } finally {
    set(reloadStoredAtom);
  }
});
