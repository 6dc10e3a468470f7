import { type Backup, FORMAT_VERSION } from "@splitter/core";
import { atom } from "jotai";
import { unstoredDraftsAtom } from "./drafts";
import { isNewerFormatAtom } from "./stored/damage";
import { Refusal } from "./stored/refusal";
import { committed, replaceAll } from "./stored/replace-all";
import { asideKey, readAside } from "./stored/set-aside";
import { storageAtom } from "./stored/slot";
import { STORED_KEYS, slots } from "./stored/slots";
import { type Action, readAll, reloadStoredAtom } from "./stored/write-action";

/** Writes nothing, so it works in a full store. Throws rather than leave a key out. */
export const makeBackupAtom: Action<[], Backup> = atom(null, (get, set) => ({
  savedAt: new Date().toISOString(),
  ...readAll(get, set),
  formatVersion: Math.max(FORMAT_VERSION, get(slots.formatVersion.valueAtom)),
  unread: Object.fromEntries(
    STORED_KEYS.map((key) => [key, get(slots[key].unreadAtom)] as const).filter(
      ([, texts]) => texts.length > 0,
    ),
  ),
}));

export const restoreBackupAtom: Action<[Backup]> = atom(null, (get, set, backup) => {
  if (get(isNewerFormatAtom)) throw new Refusal({ reason: "newer-format" });
  const storage = get(storageAtom);
  const texts = new Map<string, string | undefined>();
  for (const key of STORED_KEYS) {
    texts.set(key, JSON.stringify(backup[key]));
    const unread = backup.unread[key] ?? [];
    const count = Math.max(unread.length, readAside(committed(storage), key).length);
    for (let index = 0; index < count; index += 1) texts.set(asideKey(key, index), unread[index]);
  }
  replaceAll(storage, texts);
  set(unstoredDraftsAtom, undefined);
  set(reloadStoredAtom);
});
