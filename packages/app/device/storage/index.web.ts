import { mmkvStorage } from "./mmkv";
import type { DeviceStorage } from "./types";

export const deviceStorage: DeviceStorage = {
  ...mmkvStorage,
  set: (key, value) => {
    // A blocked store throws here. MMKV would write to memory instead, and report success.
    if (!window.localStorage) throw new Error("This browser has no storage");
    mmkvStorage.set(key, value);
  },
};

/** Fires when another tab saves. */
export function watchOtherWriters(onChange: () => void): () => void {
  window.addEventListener("storage", onChange);
  return () => window.removeEventListener("storage", onChange);
}
