import type { ReactNode } from "react";
import { View } from "react-native";

type BarProps = {
  value: number;
  max: number;
  /** A level to compare with. */
  mark?: number;
};

/** Illustrates figures that stand beside it in words, so screen readers skip it. */
export function Bar({ value, max, mark }: BarProps): ReactNode {
  const percent = (part: number): `${number}%` => `${max > 0 ? (part * 100) / max : 0}%`;
  return (
    <View aria-hidden className="h-3 justify-center" testID="bar">
      <View className="h-1.5 rounded-full bg-secondary">
        <View className="h-1.5 rounded-full bg-primary" style={{ width: percent(value) }} />
      </View>
      {mark !== undefined && (
        <View
          className="absolute top-0 -ml-0.5 h-3 w-0.5 bg-foreground"
          style={{ left: percent(mark) }}
        />
      )}
    </View>
  );
}
