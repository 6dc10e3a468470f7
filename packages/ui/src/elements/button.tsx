import { cva } from "class-variance-authority";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { useTheme } from "../theme/theme-scope";
import type { ColorName } from "../theme/tokens";
import { mergeClasses } from "../utils/merge-classes";
import { type Glyph, Icon } from "./icon";
import { Tappable, type TappableProps } from "./tappable";
import { Text } from "./text";

const frameStyles = cva(
  "max-w-full flex-row items-center justify-center rounded-md py-1 active:opacity-70",
  {
    variants: {
      variant: {
        solid: "bg-primary",
        outline: "border border-input",
        secondary: "border border-primary bg-secondary",
        ghost: "",
        destructive: "bg-destructive",
      },
      compact: { true: "min-h-11 min-w-11 gap-1.5 px-2", false: "min-h-12 min-w-12 gap-2 px-3" },
    },
  },
);

const LABEL_COLORS = {
  solid: "on-primary",
  outline: "foreground",
  secondary: "on-secondary",
  ghost: "primary",
  destructive: "on-primary",
} satisfies Record<string, ColorName>;

export type ButtonProps = Pick<
  TappableProps,
  "onPress" | "repeatable" | "ref" | "aria-expanded"
> & {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  color?: ColorName;
  icon?: Glyph;
  /** Leaves the label to screen readers. */
  iconOnly?: boolean;
  /** A fuller name for screen readers; it must contain the label. */
  spokenLabel?: string;
  compact?: boolean;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
};

export function Button({
  label,
  variant = "solid",
  color: ownColor,
  icon,
  iconOnly = false,
  spokenLabel,
  compact = false,
  disabled = false,
  busy = false,
  className,
  ...pressableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const color = ownColor ?? LABEL_COLORS[variant];
  // Hidden, not removed, so that the button keeps its size.
  const hiddenWhileBusy = busy ? "opacity-0" : undefined;
  return (
    <Tappable
      {...pressableProps}
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      className={mergeClasses(
        frameStyles({ variant, compact: compact || iconOnly }),
        disabled && "opacity-50",
        className,
      )}
    >
      {icon && (
        <Icon className={hiddenWhileBusy} glyph={icon} color={color} size={compact ? 16 : 20} />
      )}
      {!iconOnly && (
        <Text
          strong
          size={compact ? "sm" : "base"}
          color={color}
          className={mergeClasses("shrink text-center", hiddenWhileBusy)}
        >
          {label}
        </Text>
      )}
      {busy && <ActivityIndicator aria-hidden color={colors[color]} className="absolute inset-0" />}
    </Tappable>
  );
}
