import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "../theme/theme-scope";
import { controlFrame } from "./field";
import { type SelectControlProps, SelectOptions } from "./select-options";

/** Android's picker is its own button, and opens a dialog in the system's colours. */
export function SelectControl(props: SelectControlProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View className={props.arrowOnly ? "h-11 w-12 flex-row items-center" : controlFrame(props)}>
      <SelectOptions
        {...props}
        dropdownIconColor={colors.subtle}
        style={{ flex: 1, color: props.arrowOnly ? "transparent" : colors.foreground }}
      />
    </View>
  );
}
