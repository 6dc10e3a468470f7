import { type Backup, FORMAT_VERSION } from "@splitter/core";
import { atom, type Getter, type PrimitiveAtom } from "jotai";
import { dishByIdAtom } from "./dishes";
import { unstoredDraftsAtom } from "./drafts";
import { current } from "./stored/current";
import { isNewerFormatAtom } from "./stored/damage";
import { Refusal } from "./stored/refusal";
import { committed, replaceAll } from "./stored/replace-all";
import { asideKey, readAside } from "./stored/set-aside";
import { storageAtom } from "./stored/slot";
import { STORED_KEYS, slots } from "./stored/slots";
import { type Action, reloadStoredAtom } from "./stored/write-action";

/** Throws rather than leave a key out. Rows that a deleted dish left behind are not kept. */
export function makeBackup(get: Getter): Backup {
  const failedKey = STORED_KEYS.find((key) => get(slots[key].readThrewAtom));
  if (failedKey) throw new Error(`Could not read ${failedKey}`);
  const dishById = get(dishByIdAtom);
  return {
    savedAt: new Date().toISOString(),
    formatVersion: Math.max(FORMAT_VERSION, get(slots.formatVersion.valueAtom)),
    participants: get(current.participants),
    dishes: get(current.dishes),
    ingredients: get(current.ingredients).filter(({ dishId }) => dishById.has(dishId)),
    calculations: get(current.calculations),
    payments: get(current.payments),
    settings: get(current.settings),
    unread: Object.fromEntries(
      STORED_KEYS.map((key) => [key, get(slots[key].unreadAtom)] as const).filter(
        ([, texts]) => texts.length > 0,
      ),
    ),
  };
}

/** Screens start afresh when this changes, since what they held was about the old data. */
export const restoreCountAtom: PrimitiveAtom<number> = atom(0);

/** The language is this phone's own choice, and stays. */
export const restoreBackupAtom: Action<[Backup]> = atom(null, (get, set, backup) => {
  if (get(isNewerFormatAtom)) throw new Refusal({ reason: "newer-format" });
  const storage = get(storageAtom);
  const { language } = get(current.settings);
  const restored = { ...backup, settings: { ...backup.settings, language } };
  const texts = new Map<string, string | undefined>();
  for (const key of STORED_KEYS) {
    texts.set(key, JSON.stringify(restored[key]));
    const unread = backup.unread[key] ?? [];
    const count = Math.max(unread.length, readAside(committed(storage), key).length);
    for (let index = 0; index < count; index += 1) texts.set(asideKey(key, index), unread[index]);
  }
  replaceAll(storage, texts);
  set(unstoredDraftsAtom, undefined);
  set(reloadStoredAtom);
  set(restoreCountAtom, (count) => count + 1);
});
