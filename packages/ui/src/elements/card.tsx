import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { useTheme } from "../theme/theme-scope";
import { mergeClasses } from "../utils/merge-classes";

const CARD = "rounded-lg border border-border bg-card px-4 py-3";
const FAINT_SHADOW: ViewStyle = { boxShadow: "0 1px 2px rgba(0, 0, 0, 0.05)" };

export function Card({ className, ...props }: ViewProps): ReactNode {
  const { pictureScale } = useTheme();
  return (
    <View
      {...props}
      className={mergeClasses(CARD, className)}
      style={pictureScale ? undefined : FAINT_SHADOW}
    />
  );
}

type CardRowProps = { isFirst: boolean; isLast: boolean; className?: string; children: ReactNode };

/** One row of a card. Each draws its own part of the frame, so that a list can recycle it. */
export function CardRow({ isFirst, isLast, className, children }: CardRowProps): ReactNode {
  return (
    <View
      className={mergeClasses(
        "border-border border-x border-b bg-card",
        isFirst && "rounded-t-lg border-t",
        isLast && "rounded-b-lg",
        className,
      )}
    >
      {children}
    </View>
  );
}
