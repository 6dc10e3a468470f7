import { createMemoryPhotos } from "@splitter/app/device/photos/memory";
import { createMemoryStorage } from "@splitter/app/device/storage/memory";

export const devices = {};

export function resetDevices() {
  devices.storage = createMemoryStorage();
  devices.photos = createMemoryPhotos();
  devices.files = { give: jest.fn(async () => undefined), pick: jest.fn() };
}

/** A string is stored as it is, which is the way to seed damage. */
export function seed(collections) {
  for (const [key, value] of Object.entries(collections)) {
    devices.storage.values.set(key, typeof value === "string" ? value : JSON.stringify(value));
  }
}

export function stored(key) {
  return JSON.parse(devices.storage.values.get(key) ?? "[]");
}
