import { Picker, type PickerProps } from "@react-native-picker/picker";
import type { ReactNode } from "react";
import type { Choice } from "./chips";
import { ariaValidity, type Validity } from "./field";

export type SelectControlProps = Validity & {
  label: string;
  choices: readonly Choice<string>[];
  value: string;
  onChange: (value: string) => void;
};

/** The picker itself, which each platform frames in its own way. */
export function SelectOptions({
  label,
  choices,
  value,
  onChange,
  errorId,
  ...look
}: SelectControlProps & Pick<PickerProps, "style" | "itemStyle" | "dropdownIconColor">): ReactNode {
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      {...ariaValidity({ errorId })}
      {...look}
    >
      {choices.map((choice) => (
        <Picker.Item key={choice.value} label={choice.label} value={choice.value} />
      ))}
    </Picker>
  );
}
