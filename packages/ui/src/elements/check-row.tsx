import { clsx } from "clsx";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CheckIcon, MinusIcon } from "../icons";
import { pressOnSpace } from "../utils/space-key";
import { Icon } from "./icon";
import { Tappable } from "./tappable";

type CheckRowProps = {
  checked: boolean | "mixed";
  onToggle: () => void;
  /** Names a box that has no content. */
  label?: string;
  children?: ReactNode;
  className?: string;
};

/** A whole row that acts as a checkbox, named by its content. */
export function CheckRow({
  checked,
  onToggle,
  label,
  children,
  className,
}: CheckRowProps): ReactNode {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onToggle}
      {...pressOnSpace(onToggle)}
      className={clsx("min-h-12 flex-row items-center gap-3 py-2 active:opacity-70", className)}
    >
      <View
        className={clsx(
          "h-6 w-6 items-center justify-center rounded-sm border",
          checked ? "border-primary bg-primary" : "border-input",
        )}
      >
        {checked && (
          <Icon glyph={checked === true ? CheckIcon : MinusIcon} color="on-primary" size={16} />
        )}
      </View>
      {children && <View className="flex-1">{children}</View>}
    </Tappable>
  );
}
