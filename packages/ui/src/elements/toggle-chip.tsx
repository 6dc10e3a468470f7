import { clsx } from "clsx";
import type { ReactNode } from "react";
import { CheckIcon, PlusIcon } from "../icons";
import { pressOnSpace } from "../utils/space-key";
import { Icon } from "./icon";
import { Tappable } from "./tappable";
import { Text } from "./text";

type ToggleChipProps = {
  label: string;
  /** A fuller name for screen readers; it must contain the label. */
  spokenLabel?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
};

/** As wide on as off, so that a tap moves none of its neighbours. */
export function ToggleChip({ label, spokenLabel, checked, onChange }: ToggleChipProps): ReactNode {
  const toggle = (): void => onChange(!checked);
  const color = checked ? "primary" : "subtle";
  return (
    <Tappable
      role="checkbox"
      aria-label={spokenLabel ?? label}
      aria-checked={checked}
      onPress={toggle}
      {...pressOnSpace(toggle)}
      className={clsx(
        "min-h-11 max-w-full flex-row items-center gap-1 rounded-md border pr-3 pl-2 active:opacity-70",
        checked ? "border-primary bg-card" : "border-input border-dashed",
      )}
    >
      <Icon glyph={checked ? CheckIcon : PlusIcon} color={color} size={16} />
      <Text size="sm" strong color={color} className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}
