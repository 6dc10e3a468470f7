import type { DeviceStorage } from "@splitter/app/device/storage/types";

/** Where a key's unreadable texts are kept, the first at index 0. */
export function asideKey(key: string, index: number): string {
  return `unread.${key}.${index + 1}`;
}

export function readAside(storage: DeviceStorage, key: string): string[] {
  const texts: string[] = [];
  for (;;) {
    const text = storage.get(asideKey(key, texts.length));
    if (text === undefined) return texts;
    texts.push(text);
  }
}
