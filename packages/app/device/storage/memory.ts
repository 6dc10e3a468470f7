import type { DeviceStorage } from "./types";

type MemoryStorage = DeviceStorage & {
  readonly values: Map<string, string>;
  /** Keys whose reading throws. */
  readonly unreadableKeys: Set<string>;
  failNextWrite(): void;
};

/** The stand-in for tests. */
export function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  const unreadableKeys = new Set<string>();
  let failsNextWrite = false;

  function beginWrite(): void {
    if (!failsNextWrite) return;
    failsNextWrite = false;
    throw new Error("Write failed");
  }

  return {
    values,
    unreadableKeys,
    failNextWrite: () => {
      failsNextWrite = true;
    },
    get: (key) => {
      if (unreadableKeys.has(key)) throw new Error("Read failed");
      return values.get(key);
    },
    set: (key, value) => {
      beginWrite();
      values.set(key, value);
    },
    remove: (key) => {
      beginWrite();
      values.delete(key);
    },
  };
}
