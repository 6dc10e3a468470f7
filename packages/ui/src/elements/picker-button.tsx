import type { ReactNode } from "react";
import { Keyboard } from "react-native";
import { controlFrame, type Validity } from "./field";
import { type Glyph, Icon } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

type PickerButtonProps = Validity & {
  label: string;
  text: string;
  icon: Glyph;
  iconOnly?: boolean;
  onPress: () => void;
};

/** Looks like an input, and opens one of the system's pickers. */
export function PickerButton({
  label,
  text,
  icon,
  iconOnly,
  errorId,
  onPress,
}: PickerButtonProps): ReactNode {
  return (
    <Tappable
      role="button"
      aria-label={label}
      aria-valuetext={text}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      className={
        iconOnly
          ? "h-11 w-12 items-center justify-center active:opacity-70"
          : controlFrame({ errorId }, "gap-2 px-3 active:opacity-70")
      }
    >
      {!iconOnly && <Text className="flex-1">{text}</Text>}
      <Icon glyph={icon} color="subtle" />
    </Tappable>
  );
}
