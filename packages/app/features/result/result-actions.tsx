import { t } from "@lingui/core/macro";
import { copyText } from "@splitter/app/device/clipboard";
import { photos } from "@splitter/app/device/photos";
import { showFailure, showSuccess } from "@splitter/app/feedback/toast";
import { useSingleFlight } from "@splitter/app/hooks/use-single-flight";
import { Button, CopyIcon, Notice, PageFooter, ShareIcon, WrapRow } from "@splitter/ui";
import { type ReactNode, useState } from "react";
import { Linking } from "react-native";
import { exportPicture, type PictureProblem, type PictureTask } from "./export-picture";
import { PictureSheet, type SheetRequest } from "./picture-sheet";
import { useWhenComplete } from "./use-when-complete";
import { type Bill, billAsText, pictureNameOf } from "./words";

export type ResultActionsProps = {
  bill: Bill;
  /** Runs just before the bill goes out, in whatever form. */
  onSend?: () => void;
  /** Stands above the buttons. */
  notice?: ReactNode;
  /** Stands beside Save image. */
  button: ReactNode;
};

export function ResultActions({ bill, onSend, notice, button }: ResultActionsProps): ReactNode {
  const whenComplete = useWhenComplete();
  const { busyWith, run } = useSingleFlight<PictureTask | "copy">();
  const [sheet, showSheet] = useState<SheetRequest>();
  const [problem, showProblem] = useState<PictureProblem>();

  const copy = (): Promise<void> =>
    copyText(billAsText(bill)).then(
      () => showSuccess(t`Copied`),
      (error) => showFailure(t`Couldn't copy, try again`, error),
    );
  const send = (task: PictureTask | "copy"): void =>
    whenComplete(() =>
      run(task, () => {
        onSend?.();
        return task === "copy"
          ? copy()
          : exportPicture(task, pictureNameOf(bill), { showSheet, showProblem });
      }),
    );

  return (
    <>
      <PageFooter>
        {notice}
        {problem === "too-tall" && (
          <Notice
            message={t`There are too many transfers for one image. Use “Copy as text” instead.`}
          />
        )}
        {problem === "denied" && (
          <Notice message={t`Allow photo access in settings to save images`}>
            <WrapRow>
              <Button
                label={t`Share again`}
                variant="secondary"
                compact
                className="grow"
                onPress={() => send("share")}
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
        )}
        <WrapRow className="-my-1 gap-y-0">
          <Button
            label={t`Copy as text`}
            icon={CopyIcon}
            variant="ghost"
            compact
            className="grow"
            onPress={() => send("copy")}
          />
          {photos.canShare && (
            <Button
              label={t`Share`}
              icon={ShareIcon}
              variant="ghost"
              compact
              busy={busyWith === "share"}
              className="grow"
              onPress={() => send("share")}
            />
          )}
        </WrapRow>
        <WrapRow>
          {button}
          <Button
            label={t`Save image`}
            busy={busyWith === "save"}
            className="grow"
            onPress={() => send("save")}
          />
        </WrapRow>
      </PageFooter>
      {sheet && <PictureSheet bill={bill} {...sheet} />}
    </>
  );
}
