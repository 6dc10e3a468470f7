import { createMMKV } from "react-native-mmkv";
import type { DeviceStorage } from "./types";

// The default strategy may discard the whole file over one bad checksum.
const mmkv = createMMKV({ id: "splitter", recoveryStrategy: "recover-on-error" });

export const mmkvStorage: DeviceStorage = {
  get: (key) => mmkv.getString(key),
  set: (key, value) => mmkv.set(key, value),
  remove: (key) => {
    // It gives false both for a failure and for a key that was never there.
    if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error(`Could not remove ${key}`);
  },
};
