import type { ReactNode } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { useTheme } from "../theme/theme-scope";
import { mergeClasses } from "../utils/merge-classes";
import { Tappable, type TappableProps } from "./tappable";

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

export function PressableCard({ className, ...props }: TappableProps): ReactNode {
  return (
    <Tappable
      role="button"
      {...props}
      className={mergeClasses(CARD, "active:opacity-70", className)}
      style={FAINT_SHADOW}
    />
  );
}
