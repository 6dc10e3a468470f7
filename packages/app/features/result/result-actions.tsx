import { photos } from "@splitter/app/device/photos";
import { showFailure, showSuccess } from "@splitter/app/feedback/toast";
import { useDishNames } from "@splitter/app/hooks/use-dish-names";
import type { Report } from "@splitter/core";
import { Button, CopyIcon, Notice, PageFooter, ShareIcon, WrapRow } from "@splitter/ui";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { PictureSheet } from "./picture-sheet";
import { usePictureExport } from "./use-picture-export";
import { NAMED_DISHES, pictureNameOf, reportAsText } from "./words";

export function ResultActions({
  report,
  children,
}: {
  report: Report;
  children?: ReactNode;
}): ReactNode {
  const picture = usePictureExport(pictureNameOf(report));
  const dishNames = useDishNames(report.dishes, NAMED_DISHES);

  async function copyAsText(): Promise<void> {
    const isCopied = await setStringAsync(reportAsText(report, dishNames)).catch(() => false);
    if (isCopied) showSuccess("Copied");
    else showFailure("Couldn't copy, try again", "The clipboard refused the text");
  }

  return (
    <>
      <PageFooter>
        {picture.isDenied && (
          <Notice message="Allow photo access in settings to save images">
            <WrapRow>
              <Button
                label="Share again"
                variant="secondary"
                compact
                className="grow"
                onPress={picture.share}
              />
              <Button
                label="Open Settings"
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
            label="Copy as text"
            icon={CopyIcon}
            variant="ghost"
            compact
            className="grow"
            onPress={copyAsText}
          />
          {photos.canShare && (
            <Button
              label="Share"
              icon={ShareIcon}
              variant="ghost"
              compact
              busy={picture.busyWith === "share"}
              className="grow"
              onPress={picture.share}
            />
          )}
        </WrapRow>
        <WrapRow>
          {children}
          <Button
            label="Save image"
            busy={picture.busyWith === "save"}
            className="grow"
            onPress={picture.save}
          />
        </WrapRow>
      </PageFooter>
      {picture.onSheetDrawn && <PictureSheet report={report} onDrawn={picture.onSheetDrawn} />}
    </>
  );
}
