import { type Photos, PICTURE_POINTS, type Picture } from "./types";

type Step = "capture" | "requestPermission" | "save" | "share";

type MemoryPhotos = Photos & {
  permission: "granted" | "denied";
  permissionRequests: number;
  /** The step that fails next, once. */
  failNext?: Step;
  readonly saved: Picture[];
  readonly shared: Picture[];
};

/** The stand-in for tests. */
export function createMemoryPhotos(): MemoryPhotos {
  function begin(step: Step): void {
    if (photos.failNext !== step) return;
    photos.failNext = undefined;
    throw new Error(`${step} failed`);
  }

  const photos: MemoryPhotos = {
    layoutWidth: PICTURE_POINTS,
    canShare: true,
    permission: "granted",
    permissionRequests: 0,
    saved: [],
    shared: [],

    pixelHeightOf: async () => 2000,
    async capture(_view, name) {
      begin("capture");
      return { uri: `memory://${name}.png`, name, isEmpty: false };
    },
    async requestPermission() {
      begin("requestPermission");
      photos.permissionRequests += 1;
      return photos.permission;
    },
    async save(picture) {
      begin("save");
      photos.saved.push(picture);
    },
    async share(picture) {
      begin("share");
      photos.shared.push(picture);
    },
  };
  return photos;
}
