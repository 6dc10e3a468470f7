import { t } from "@lingui/core/macro";
import { photos } from "@splitter/app/device/photos";
import { PICTURE_POINTS } from "@splitter/app/device/photos/types";
import { Text, TextBlock, ThemeScope, TYPE_SCALE } from "@splitter/ui";
import { type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { DishesCard } from "./dishes-card";
import { ParticipantFigures, ParticipantTable } from "./participant-table";
import { PaymentsCard } from "./payments-card";
import { columnsFor } from "./table-layout";
import { TransfersCard } from "./transfers-card";
import { type Bill, footnotesOf } from "./words";

/** How much a picture holds. Each is tried in turn, until one is short enough. */
export const EXTENTS = ["whole", "without-dishes", "transfers-only"] as const;

const MOST_CLOSE_TRANSFERS = 12;
const SIDE_PADDING = 12;

export type SheetRequest = { extent: (typeof EXTENTS)[number]; onDrawn: (view: View) => void };

/**
 * The Result as it is captured: light, and drawn off screen. Transfers come before people here,
 * because a chat shows only the top of a tall picture.
 */
export function PictureSheet({ bill, extent, onDrawn }: SheetRequest & { bill: Bill }): ReactNode {
  const sheet = useRef<View>(null);
  useEffect(() => {
    const frame = requestAnimationFrame(() => sheet.current && onDrawn(sheet.current));
    return () => cancelAnimationFrame(frame);
  }, [onDrawn]);

  const width = photos.layoutWidth;
  const scale = width / PICTURE_POINTS;
  const columns = columnsFor(bill.lines, width - 2 * SIDE_PADDING, TYPE_SCALE.xs.fontSize * scale);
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
        className="gap-2 bg-background p-3"
        style={{ width }}
      >
        <TextBlock size="xs">
          <TransfersCard
            bill={bill}
            density={bill.transfers.length > MOST_CLOSE_TRANSFERS ? "tight" : "close"}
          />
          <PaymentsCard report={bill} />
          {extent !== "transfers-only" && (
            <ParticipantTable
              lines={bill.lines}
              columns={columns}
              renderParticipant={(participant) => <ParticipantFigures {...participant} />}
            />
          )}
          <DishesCard
            report={extent === "whole" ? bill : { ...bill, dishes: [] }}
            firstCount={bill.dishes.length}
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
            {footnotesOf(bill).join("\n")}
          </Text>
        </TextBlock>
      </View>
    </ThemeScope>
  );
}
