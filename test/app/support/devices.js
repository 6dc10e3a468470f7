import { createMemoryPhotos } from "@splitter/app/device/photos/memory";
import { createMemoryStorage } from "@splitter/app/device/storage/memory";

export const devices = {};

export function resetDevices() {
  devices.storage = createMemoryStorage();
  devices.photos = createMemoryPhotos();
}

export function seed(collections) {
  for (const [key, value] of Object.entries(collections)) {
    devices.storage.values.set(key, JSON.stringify(value));
  }
}

export function stored(key) {
  return JSON.parse(devices.storage.values.get(key) ?? "[]");
}
