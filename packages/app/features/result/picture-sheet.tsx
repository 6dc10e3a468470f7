import { photos } from "@splitter/app/device/photos";
import type { Report } from "@splitter/core";
import { ThemeScope } from "@splitter/ui";
import { type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { PeopleCard } from "./people-card";
import { SummaryCard } from "./summary-card";
import { TransfersCard } from "./transfers-card";

type PictureSheetProps = { report: Report; onDrawn: (view: View) => void };

/**
 * The Result as it is captured: light, whole, and drawn off screen. Transfers come before people
 * here, because a chat shows only the top of a tall picture.
 */
export function PictureSheet({ report, onDrawn }: PictureSheetProps): ReactNode {
  const sheet = useRef<View>(null);
  useEffect(() => {
    const frame = requestAnimationFrame(() => sheet.current && onDrawn(sheet.current));
    return () => cancelAnimationFrame(frame);
  }, [onDrawn]);

  return (
    <ThemeScope scheme="light" isPicture aria-hidden className="absolute top-0 left-[-5000px]">
      <View
        ref={sheet}
        testID="picture"
        collapsable={false}
        className="gap-3 bg-background p-3"
        style={{ width: photos.layoutWidth }}
      >
        <SummaryCard report={report} />
        <TransfersCard report={report} />
        <PeopleCard report={report} />
      </View>
    </ThemeScope>
  );
}
