import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { View } from "react-native";
import { i18n } from "../text/i18n";
import { useTheme } from "../theme/theme-scope";
import { type DateControlProps, toPickerValue } from "./date-value";
import { controlFrame } from "./field";

export function DateControl(props: DateControlProps): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <View className={controlFrame(props)}>
      <DateTimePicker
        accessibilityLabel={props.label}
        mode="date"
        locale={i18n.locale}
        display="compact"
        themeVariant={scheme}
        accentColor={colors.primary}
        {...toPickerValue(props)}
      />
    </View>
  );
}
