import type { ReactNode } from "react";
import { View } from "react-native";
import { useTextLength } from "../theme/text-scale";
import { useTheme } from "../theme/theme-scope";
import { mergeClasses } from "../utils/merge-classes";
import { Text, type TextProps } from "./text";

/** The least that the words get, at the usual text size. */
const WORDS_WIDTH = 96;

type FigureRowProps = Pick<TextProps, "size" | "strong" | "color" | "isLimited" | "className"> & {
  figure: string;
  children: ReactNode;
};

/** Words on the left, a figure on the right. Short of room, the figure takes a line of its own. */
export function FigureRow({ figure, children, className, ...look }: FigureRowProps): ReactNode {
  const wordsWidth = useTextLength(WORDS_WIDTH);
  return (
    <View className={mergeClasses("flex-row flex-wrap items-center gap-x-3", className)}>
      <View
        className="shrink grow"
        style={{ flexBasis: useTheme().pictureScale ? WORDS_WIDTH : wordsWidth }}
      >
        {children}
      </View>
      <Text strong tabular {...look} className="ml-auto max-w-full text-right">
        {figure}
      </Text>
    </View>
  );
}
