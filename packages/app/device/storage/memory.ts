import type { DeviceStorage } from "./types";

type MemoryStorage = DeviceStorage & {
  readonly values: Map<string, string>;
  /** Keys whose reading throws. */
  readonly unreadableKeys: Set<string>;
  failNextWrite(): void;
};

/** The stand-in for tests. Its quota is in characters, as a browser's is. */
export function createMemoryStorage(quota: number = Number.POSITIVE_INFINITY): MemoryStorage {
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
      const size = [...new Map(values).set(key, value)].reduce(
        (sum, [name, text]) => sum + name.length + text.length,
        0,
      );
      if (size > quota)
        throw Object.assign(new Error("Store full"), { name: "QuotaExceededError" });
      values.set(key, value);
    },
    remove: (key) => {
      beginWrite();
      values.delete(key);
    },
  };
}
