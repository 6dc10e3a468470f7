import { photos } from "@splitter/app/device/photos";
import type { Picture } from "@splitter/app/device/photos/types";
import { showFailure, showSuccess } from "@splitter/app/feedback/toast";
import { useSingleFlight } from "@splitter/app/hooks/use-single-flight";
import { useEffect, useRef, useState } from "react";
import type { View } from "react-native";

type Task = "save" | "share";

type PictureExport = {
  save: () => void;
  share: () => void;
  busyWith?: Task;
  isDenied: boolean;
  /** Set while a capture waits for the sheet to be drawn. */
  onSheetDrawn?: (view: View) => void;
};

export function usePictureExport(name: string): PictureExport {
  const { busyWith, run } = useSingleFlight<Task>();
  const [isDenied, setIsDenied] = useState(false);
  const [onSheetDrawn, setOnSheetDrawn] = useState<(view: View) => void>();

  // The app that a picture was shared to may read it after the sheet has closed. So that file is
  // kept until the next picture, or until the screen is left.
  const held = useRef<{ picture?: Picture; isScreenOpen: boolean }>({ isScreenOpen: true }).current;
  useEffect(() => {
    held.isScreenOpen = true;
    return () => {
      held.isScreenOpen = false;
      releaseHeld(held);
    };
  }, [held]);

  async function capture(): Promise<Picture> {
    releaseHeld(held);
    try {
      const view = await new Promise<View>((resolve) => setOnSheetDrawn(() => resolve));
      return await photos.capture(view, name);
    } finally {
      setOnSheetDrawn(undefined);
    }
  }

  async function exportPicture(task: Task): Promise<void> {
    let failure = "Couldn't save the image, try again";
    let picture: Picture | undefined;
    try {
      const saves = task === "save" && (await photos.requestPermission()) === "granted";
      if (task === "save") setIsDenied(!saves);

      failure = "Couldn't make the image, try again";
      picture = await capture();

      failure = `Couldn't ${saves ? "save" : "share"} the image, try again`;
      if (saves) {
        await photos.save(picture);
        showSuccess("Image saved");
        return;
      }
      await photos.share(picture);
      if (held.isScreenOpen) [held.picture, picture] = [picture, undefined];
    } catch (error) {
      showFailure(failure, error);
    } finally {
      if (picture) photos.release(picture);
    }
  }

  const start = (task: Task): void => run(task, () => exportPicture(task));

  return {
    save: () => start("save"),
    share: () => start("share"),
    busyWith,
    isDenied,
    onSheetDrawn,
  };
}

function releaseHeld(held: { picture?: Picture }): void {
  if (held.picture) photos.release(held.picture);
  held.picture = undefined;
}
