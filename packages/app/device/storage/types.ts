/** Text under keys. Any call may throw; `set` must throw if it did not store. */
export type DeviceStorage = {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
};

/** Only a browser says so. A phone's failed write names no cause. */
export function isStoreFull(error: unknown): boolean {
  return error instanceof Error && error.name === "QuotaExceededError";
}
