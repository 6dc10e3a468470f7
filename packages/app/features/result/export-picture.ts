import { t } from "@lingui/core/macro";
import { photos } from "@splitter/app/device/photos";
import { MAX_PICTURE_HEIGHT_PIXELS, type Picture } from "@splitter/app/device/photos/types";
import { showFailure, showSuccess } from "@splitter/app/feedback/toast";
import type { View } from "react-native";
import { EXTENTS, type SheetRequest } from "./picture-sheet";

export type PictureTask = "save" | "share";
export type PictureProblem = "denied" | "too-tall";

type Screen = {
  /** Draws the sheet, or takes it away. */
  showSheet(request: SheetRequest | undefined): void;
  showProblem(problem: PictureProblem | undefined): void;
};

/** The fullest picture that is not too tall, if there is one. */
async function capture(name: string, { showSheet }: Screen): Promise<Picture | undefined> {
  try {
    for (const extent of EXTENTS) {
      const view = await new Promise<View>((onDrawn) => showSheet({ extent, onDrawn }));
      if ((await photos.pixelHeightOf(view)) > MAX_PICTURE_HEIGHT_PIXELS) continue;
      const picture = await photos.capture(view, name);
      if (picture.isEmpty) throw new Error("The capture is empty");
      return picture;
    }
    return undefined;
  } finally {
    showSheet(undefined);
  }
}

export async function exportPicture(
  task: PictureTask,
  name: string,
  screen: Screen,
): Promise<void> {
  let failure = t`Couldn't save the image, try again`;
  try {
    const saves = task === "save" && (await photos.requestPermission()) === "granted";
    if (task === "save") screen.showProblem(saves ? undefined : "denied");

    failure = t`Couldn't make the image, try again`;
    const picture = await capture(name, screen);
    if (!picture) return screen.showProblem("too-tall");

    failure = saves
      ? t`Couldn't save the image, try again`
      : t`Couldn't share the image, try again`;
    await (saves ? photos.save(picture) : photos.share(picture));
    if (saves) showSuccess(t`Image saved`);
  } catch (error) {
    showFailure(failure, error);
  }
}
