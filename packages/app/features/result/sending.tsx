import { t } from "@lingui/core/macro";
import { copyText } from "@splitter/app/device/clipboard";
import { showFailure, showSuccess } from "@splitter/app/feedback/toast";
import { useSingleFlight } from "@splitter/app/hooks/use-single-flight";
import type { Result } from "@splitter/core";
import { Button, Notice, WrapRow } from "@splitter/ui";
import { type ReactNode, useState } from "react";
import { Linking } from "react-native";
import { resultAsText } from "./as-text";
import { exportPicture, type PictureProblem, type PictureTask } from "./export-picture";
import type { SheetRequest } from "./picture-sheet";
import { pictureNameOf } from "./words";

type Way = PictureTask | "copy";

type Sending = {
  send: (way: Way) => void;
  busyWith?: Way;
  /** The picture to draw, while one is being captured. */
  sheet?: SheetRequest;
  problem?: PictureProblem;
};

/** `prepare` runs just before the result goes out, in whatever form, and gives what to send. */
export function useSending(whenComplete: (go: () => void) => void, prepare: () => Result): Sending {
  const { busyWith, run } = useSingleFlight<Way>();
  const [sheet, showSheet] = useState<SheetRequest>();
  const [problem, showProblem] = useState<PictureProblem>();

  function sendNow(way: Way): Promise<void> {
    const result = prepare();
    if (way !== "copy")
      return exportPicture(way, pictureNameOf(result), { showSheet, showProblem });
    return copyText(resultAsText(result)).then(
      () => showSuccess(t`Copied`),
      (error) => showFailure(t`Couldn't copy, try again`, error),
    );
  }
  const send = (way: Way): void => whenComplete(() => run(way, () => sendNow(way)));
  return { send, busyWith, sheet, problem };
}

type PictureProblemNoticeProps = { problem?: PictureProblem; onShare: () => void };

export function PictureProblemNotice({ problem, onShare }: PictureProblemNoticeProps): ReactNode {
  if (!problem) return null;
  if (problem === "too-tall") {
    return (
      <Notice
        message={t`There are too many transfers for one image. Use “Copy as text” instead.`}
      />
    );
  }
  return (
    <Notice message={t`Allow photo access in settings to save images`}>
      <WrapRow>
        <Button
          label={t`Share again`}
          variant="secondary"
          compact
          className="grow"
          onPress={onShare}
        />
        <Button
          label={t`Open Settings`}
          variant="secondary"
          compact
          className="grow"
          onPress={() => Linking.openSettings()}
        />
      </WrapRow>
    </Notice>
  );
}
