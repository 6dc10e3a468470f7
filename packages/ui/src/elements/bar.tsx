import type { ReactNode } from "react";
import { View } from "react-native";

type BarProps = { value: number; max: number };

/** Illustrates figures that stand beside it in words, so screen readers skip it. */
export function Bar({ value, max }: BarProps): ReactNode {
  const width = `${max > 0 ? (value * 100) / max : 0}%` as const;
  return (
    <View aria-hidden className="my-1 h-1.5 rounded-full bg-secondary">
      <View className="h-1.5 rounded-full bg-primary" style={{ width }} />
    </View>
  );
}
