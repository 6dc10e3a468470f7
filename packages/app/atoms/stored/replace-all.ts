import type { DeviceStorage } from "@splitter/app/device/storage/types";
import * as z from "zod/mini";
import { ifPossible } from "./if-possible";
import { parseJson } from "./salvage";

const JOURNAL_KEY = "restoring";

const journalSchema = z.object({
  /** The earlier text of each changed key but the last. */
  undo: z.record(z.string(), z.nullable(z.string())),
  /** A character that only the last key's new text has. Once it is there, all is done. */
  last: z.object({ key: z.string(), index: z.int(), character: z.string() }),
});

/** Undefined unless a replacement was cut off. Empty if only its journal was left behind. */
function pendingUndo(storage: DeviceStorage): Record<string, string | null> | undefined {
  const raw = storage.get(JOURNAL_KEY);
  if (raw === undefined) return undefined;
  const { undo = {}, last } = journalSchema.safeParse(parseJson(raw)).data ?? {};
  return last && String(storage.get(last.key)).charAt(last.index) === last.character ? {} : undo;
}

/** Removes first, so that the old and new texts never need room at once. */
function putAll(storage: DeviceStorage, texts: [key: string, text?: string | null][]): void {
  for (const [key] of texts) storage.remove(key);
  for (const [key, text] of texts) if (typeof text === "string") storage.set(key, text);
}

function rollBack(storage: DeviceStorage): void {
  const undo = pendingUndo(storage);
  if (!undo) return;
  putAll(storage, Object.entries(undo));
  storage.remove(JOURNAL_KEY);
}

/** The store without any replacement that was cut off. The next write undoes that for good. */
export function committed(storage: DeviceStorage): DeviceStorage {
  return {
    get: (key) => {
      const undo = pendingUndo(storage);
      return undo && key in undo ? (undo[key] ?? undefined) : storage.get(key);
    },
    set: (key, text) => {
      rollBack(storage);
      storage.set(key, text);
    },
    remove: (key) => {
      rollBack(storage);
      storage.remove(key);
    },
  };
}

/**
 * Sets or removes many keys, all or nothing as `committed` sees it. A browser has no room for a
 * second copy of a full store, so the largest key is never copied: it is written last, and that
 * one write commits.
 */
export function replaceAll(
  storage: DeviceStorage,
  texts: ReadonlyMap<string, string | undefined>,
): void {
  rollBack(storage);
  const changes = [...texts]
    .map(([key, after]) => ({ key, after, before: storage.get(key) }))
    .filter(({ before, after }) => before !== after)
    .sort((a, b) => (a.before?.length ?? 0) - (b.before?.length ?? 0));
  const last = changes.pop();
  if (!last) return;

  const [before, after] = [String(last.before), String(last.after)];
  let index = 0;
  while (index < after.length && before[index] === after[index]) index += 1;
  const journal: z.infer<typeof journalSchema> = {
    undo: Object.fromEntries(changes.map((change) => [change.key, change.before ?? null])),
    last: { key: last.key, index, character: after.charAt(index) },
  };

  storage.set(JOURNAL_KEY, JSON.stringify(journal));
  try {
    putAll(
      storage,
      changes.map((change) => [change.key, change.after]),
    );
    if (last.after === undefined) storage.remove(last.key);
    else storage.set(last.key, last.after);
  } finally {
    ifPossible(() => rollBack(storage));
  }
}
