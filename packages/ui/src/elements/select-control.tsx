import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "../theme/theme-scope";
import { CONTROL_FRAME } from "./field";
import { type SelectControlProps, SelectOptions } from "./select-options";

/** Android's picker is its own button, and opens a dialog in the system's colours. */
export function SelectControl(props: SelectControlProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View className={CONTROL_FRAME}>
      <SelectOptions
        {...props}
        dropdownIconColor={colors.subtle}
        style={{ flex: 1, color: colors.foreground }}
      />
    </View>
  );
}
