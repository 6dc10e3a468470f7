import { type Photos, PICTURE_POINTS, type Picture } from "./types";

type Step = "capture" | "requestPermission" | "save" | "share";

type MemoryPhotos = Photos & {
  permission: "granted" | "denied";
  permissionRequests: number;
  /** The step that fails next, once. */
  failNext?: Step;
  readonly saved: Picture[];
  readonly shared: Picture[];
  /** Captured and not yet released. */
  readonly temporary: Set<Picture>;
};

/** The stand-in for tests. */
export function createMemoryPhotos(): MemoryPhotos {
  let captures = 0;

  function begin(step: Step, picture?: Picture): void {
    if (picture && !photos.temporary.has(picture)) throw new Error("The file is gone");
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
    temporary: new Set(),
    async capture(_view, name) {
      begin("capture");
      captures += 1;
      const picture = { uri: `memory://${captures}.png`, name };
      photos.temporary.add(picture);
      return picture;
    },
    async requestPermission() {
      begin("requestPermission");
      photos.permissionRequests += 1;
      return photos.permission;
    },
    async save(picture) {
      begin("save", picture);
      photos.saved.push(picture);
    },
    async share(picture) {
      begin("share", picture);
      photos.shared.push(picture);
    },
    release: (picture) => void photos.temporary.delete(picture),
  };
  return photos;
}
