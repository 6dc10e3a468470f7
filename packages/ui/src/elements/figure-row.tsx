import type { ReactNode } from "react";
import { View } from "react-native";
import { mergeClasses } from "../utils/merge-classes";
import { Text, type TextProps } from "./text";

type FigureRowProps = Pick<TextProps, "size" | "strong" | "color" | "isLimited" | "className"> & {
  figure: string;
  children: ReactNode;
};

/** Words on the left, a figure on the right. Short of room, the figure takes a line of its own. */
export function FigureRow({ figure, children, className, ...look }: FigureRowProps): ReactNode {
  return (
    <View className={mergeClasses("flex-row flex-wrap items-center gap-x-3", className)}>
      <View className="shrink grow basis-28">{children}</View>
      <Text strong tabular {...look} className="ml-auto max-w-full text-right">
        {figure}
      </Text>
    </View>
  );
}
