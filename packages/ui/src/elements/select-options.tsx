import { Picker, type PickerProps } from "@react-native-picker/picker";
import type { ReactNode } from "react";
import type { Choice } from "./chips";
import { ariaValidity, type Validity } from "./field";

export type SelectControlProps = Validity & {
  label: string;
  choices: readonly Choice<string>[];
  value: string;
  onChange: (value: string) => void;
  /** After a choice, once the picker has gone. Focus asked for any sooner may raise no keyboard. */
  onChosen?: () => void;
  /** Only the arrow, to stand inside the frame of a field that shows the choice. */
  arrowOnly?: boolean;
};

/** The picker itself, which each platform frames in its own way. */
export function SelectOptions({
  label,
  choices,
  value,
  onChange,
  errorId,
  arrowOnly: _arrowOnly,
  onChosen: _onChosen,
  ...look
}: SelectControlProps &
  Pick<PickerProps, "style" | "itemStyle" | "dropdownIconColor" | "onBlur">): ReactNode {
  return (
    <Picker
      accessibilityLabel={label}
      selectedValue={value}
      // Android's picker also reports a selection that the app made.
      onValueChange={(chosen) => chosen !== value && onChange(chosen)}
      {...ariaValidity({ errorId })}
      {...look}
    >
      {choices.map((choice) => (
        <Picker.Item key={choice.value} label={choice.label} value={choice.value} />
      ))}
    </Picker>
  );
}
