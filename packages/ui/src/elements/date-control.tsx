import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { CalendarIcon } from "../icons";
import { type DateControlProps, toPickerValue } from "./date-value";
import { PickerButton } from "./picker-button";

export function DateControl(props: DateControlProps): ReactNode {
  return (
    <PickerButton
      label={props.label}
      text={props.text}
      errorId={props.errorId}
      icon={CalendarIcon}
      onPress={() => DateTimePickerAndroid.open({ mode: "date", ...toPickerValue(props) })}
    />
  );
}
