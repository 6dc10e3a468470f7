import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CheckIcon, PlusIcon } from "../icons";
import { pressOnSpace } from "../utils/space-key";
import { type Glyph, Icon } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

type ChipProps = {
  role: "radio" | "checkbox";
  label: string;
  /** A fuller name for screen readers; it must contain the label. */
  spokenLabel?: string;
  icon?: Glyph;
  checked: boolean;
  onPress: () => void;
};

/** As wide on as off, so that a tap moves none of its neighbours. */
function Chip({ role, label, spokenLabel, icon, checked, onPress }: ChipProps): ReactNode {
  const color = checked ? "primary" : "foreground";
  return (
    <Tappable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={checked}
      onPress={onPress}
      {...pressOnSpace(onPress)}
      className={clsx(
        "min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1 rounded-md active:opacity-70",
        checked ? "border-2 border-primary bg-tint px-2" : "border border-input px-[9px] py-[1px]",
      )}
    >
      {icon && <Icon glyph={icon} color={color} size={14} />}
      <Text size={label.length === 1 ? "base" : "sm"} strong color={color} className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}

type ToggleChipProps = Pick<ChipProps, "label" | "spokenLabel" | "checked"> & {
  onChange: (checked: boolean) => void;
};

export function ToggleChip({ onChange, ...chip }: ToggleChipProps): ReactNode {
  const icon = chip.checked ? CheckIcon : PlusIcon;
  return <Chip {...chip} role="checkbox" icon={icon} onPress={() => onChange(!chip.checked)} />;
}

export type Choice<Value> = { label: string; value: Value };

type ChipsProps<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  selected: Value | undefined;
  onSelect: (value: Value) => void;
  /** Buttons that follow the choices. */
  children?: ReactNode;
};

/** One of a few choices. */
export function Chips<Value extends string | number>({
  label,
  choices,
  selected,
  onSelect,
  children,
}: ChipsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="max-w-full flex-row flex-wrap gap-1.5">
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          role="radio"
          label={choice.label}
          checked={choice.value === selected}
          onPress={() => onSelect(choice.value)}
        />
      ))}
      {children}
    </View>
  );
}
