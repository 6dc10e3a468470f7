import { t } from "@lingui/core/macro";
import { photos } from "@splitter/app/device/photos";
import { PICTURE_POINTS } from "@splitter/app/device/photos/types";
import type { Result } from "@splitter/core";
import { Text, TextBlock, ThemeScope } from "@splitter/ui";
import { type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { DishTable } from "./dish-table";
import { AccountRows, ParticipantTable } from "./participant-table";
import { PaymentsCard } from "./payments-card";
import { PICTURE_PADDING } from "./table-layout";
import { TransfersCard } from "./transfers-card";
import { footnoteOf } from "./words";

/** How much a picture holds. Each is tried in turn, until one is short enough. */
export const EXTENTS = ["whole", "without-dishes", "transfers-only"] as const;

/** With more transfers and payments than this, rows tighten to keep the picture short. */
const MOST_CLOSE_TRANSFERS = 10;

export type SheetRequest = { extent: (typeof EXTENTS)[number]; onDrawn: (view: View) => void };

/**
 * The Result as it is captured: light, and drawn off screen. Transfers come before people here,
 * because a chat shows only the top of a tall picture.
 */
export function PictureSheet({
  result,
  extent,
  onDrawn,
}: SheetRequest & { result: Result }): ReactNode {
  const { calculation } = result;
  const sheet = useRef<View>(null);
  useEffect(() => {
    const frame = requestAnimationFrame(() => sheet.current && onDrawn(sheet.current));
    return () => cancelAnimationFrame(frame);
  }, [onDrawn]);

  const width = photos.layoutWidth;
  const scale = width / PICTURE_POINTS;
  return (
    <ThemeScope
      scheme="light"
      pictureScale={scale}
      aria-hidden
      className="absolute top-0 left-[-5000px]"
    >
      <View
        ref={sheet}
        testID="picture"
        collapsable={false}
        className="gap-2 bg-background"
        style={{ width, padding: PICTURE_PADDING }}
      >
        <TextBlock size="xs">
          <TransfersCard
            result={result}
            density={
              result.owed.length + result.payments.length > MOST_CLOSE_TRANSFERS ? "tight" : "close"
            }
          />
          {/* The table says what each has paid or received, which a list would only repeat. */}
          {extent === "transfers-only" ? (
            <PaymentsCard result={result} />
          ) : (
            <ParticipantTable
              result={result}
              renderAccount={(props) => <AccountRows {...props} />}
            />
          )}
          <DishTable
            calculation={calculation}
            firstCount={extent === "whole" ? calculation.dishes.length : 0}
          />
          {extent === "without-dishes" && (
            <Text
              strong
            >{t`The list of dishes is left out, as it is too long for one image.`}</Text>
          )}
          {extent === "transfers-only" && (
            <Text
              strong
            >{t`Each person's figures and the list of dishes are left out, as they are too long for one image.`}</Text>
          )}
          <Text size="2xs" color="subtle">
            {footnoteOf(calculation)}
          </Text>
        </TextBlock>
      </View>
    </ThemeScope>
  );
}
