// The app's atoms on an in-memory store, without a screen.
import { saveRowsAtom } from "@splitter/app/atoms/ingredients";
import { current } from "@splitter/app/atoms/stored/current";
import { storageAtom } from "@splitter/app/atoms/stored/slot";
import { COLLECTION_KEYS } from "@splitter/app/atoms/stored/slots";
import { openStoredAtom } from "@splitter/app/atoms/stored/write-action";
import { createMemoryStorage } from "@splitter/app/device/storage/memory";
import { createStore } from "jotai";

/** Chromium's, in characters. */
export const BROWSER_QUOTA = 5_242_880;
export const NOW = "2026-03-14T12:00:00.000Z";

beforeEach(() => jest.spyOn(console, "warn").mockReturnValue());

/** A string is stored as it is. */
export function storageWith(collections, quota) {
  const storage = createMemoryStorage(quota);
  for (const [key, value] of Object.entries(collections)) {
    storage.values.set(key, typeof value === "string" ? value : JSON.stringify(value));
  }
  return storage;
}

/** As the app does when it starts. */
export function start(storage) {
  const store = createStore();
  store.set(storageAtom, storage);
  store.set(openStoredAtom);
  return store;
}

/** The collections as screens see them. */
export const dataIn = (store) =>
  Object.fromEntries(COLLECTION_KEYS.map((key) => [key, store.get(current[key])]));

/** Adds a fully used row, or changes the one with this id. */
export function saveRow(store, { buyer, ...row }) {
  store.set(saveRowsAtom, [{ ...row, purchasedQty: 1, usedQty: 1, unit: "", buyerId: "" }], buyer);
}

/** Fails the given write. With `stops` every later one fails too, as if the app had died there. */
export function breakingAt(storage, brokenWrite, stops) {
  const broken = { ...storage, writes: 0 };
  for (const call of ["set", "remove"]) {
    broken[call] = (...args) => {
      broken.writes += 1;
      if (stops ? broken.writes >= brokenWrite : broken.writes === brokenWrite)
        storage.failNextWrite();
      storage[call](...args);
    };
  }
  return broken;
}
