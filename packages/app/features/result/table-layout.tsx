// React Native has no table, so columns are sized from their longest figure. Widths are in ems.

import { PICTURE_POINTS } from "@splitter/app/device/photos/types";
import { formatYen } from "@splitter/core";
import {
  Text,
  type TextProps,
  TYPE_SCALE,
  useContentWidth,
  useTextScale,
  useTheme,
} from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

const DIGIT = 0.66;
const COMMA = 0.3;
const GUTTER = 0.8;
/** Room for a column's heading. */
const NARROWEST_COLUMN = 4.8;
const NARROWEST_NAME = 4.6;

/** On each side of the picture, in points. */
export const PICTURE_PADDING = 12;

function widthOf(yens: readonly number[]): number {
  const text = formatYen(Math.max(0, ...yens));
  const width = [...text].reduce((sum, sign) => sum + (sign === "," ? COMMA : DIGIT), GUTTER);
  return Math.max(width, NARROWEST_COLUMN);
}

/** In points, for columns of these figures. Undefined when they would leave the names no room. */
export function useColumnWidths(...columns: (readonly number[])[]): number[] | undefined {
  const { pictureScale } = useTheme();
  const screen = { width: useContentWidth(), em: TYPE_SCALE.md.fontSize * useTextScale() };
  const { width, em } = pictureScale
    ? {
        width: PICTURE_POINTS * pictureScale - 2 * PICTURE_PADDING,
        em: TYPE_SCALE.sm.fontSize * pictureScale,
      }
    : screen;
  const widths = columns.map((yens) => widthOf(yens) * em);
  const room = widths.reduce((left, each) => left - each, width);
  return room < NARROWEST_NAME * em ? undefined : widths;
}

export function Cell({ width, ...text }: TextProps & { width?: number }): ReactNode {
  return (
    <View style={{ width }}>
      <Text tabular className="text-right" {...text} />
    </View>
  );
}

type HeadingsProps = { widths: readonly number[]; labels: readonly string[]; title?: string };

export function ColumnHeadings({ widths, labels, title }: HeadingsProps): ReactNode {
  return (
    <View aria-hidden className="flex-row items-end pb-0.5">
      <Text size="2xs" color="subtle" className="flex-1">
        {title}
      </Text>
      {labels.map((label, index) => (
        <Cell key={label} width={widths[index]} size="2xs" color="subtle">
          {label}
        </Cell>
      ))}
    </View>
  );
}
