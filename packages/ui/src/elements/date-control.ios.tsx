import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useTheme } from "../theme/theme-scope";
import { type DateControlProps, toPickerValue } from "./date-value";
import { CONTROL_FRAME } from "./field";

export function DateControl(props: DateControlProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <View className={CONTROL_FRAME}>
      <DateTimePicker
        accessibilityLabel={props.label}
        mode="date"
        display="compact"
        themeVariant={scheme}
        accentColor={colors.primary}
        {...toPickerValue(props)}
      />
    </View>
  );
}
