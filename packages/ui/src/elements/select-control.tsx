import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import { useTheme } from "../theme/theme-scope";
import { controlFrame } from "./field";
import { type SelectControlProps, SelectOptions } from "./select-options";

/** Android's picker is its own button, and opens a dialog in the system's colours. */
export function SelectControl(props: SelectControlProps): ReactNode {
  const { colors } = useTheme();
  const hasChosen = useRef(false);
  return (
    <View className={props.arrowOnly ? "h-11 w-12 flex-row items-center" : controlFrame(props)}>
      <SelectOptions
        {...props}
        onChange={(value) => {
          hasChosen.current = true;
          props.onChange(value);
        }}
        // It blurs when the app's window has the focus again.
        onBlur={() => {
          if (hasChosen.current) props.onChosen?.();
          hasChosen.current = false;
        }}
        dropdownIconColor={colors.subtle}
        style={{ flex: 1, color: props.arrowOnly ? "transparent" : colors.foreground }}
      />
    </View>
  );
}
