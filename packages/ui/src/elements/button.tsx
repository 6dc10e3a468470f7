import { cva } from "class-variance-authority";
import { memo, type ReactNode, type Ref } from "react";
import { ActivityIndicator, Pressable, type PressableProps, type View } from "react-native";
import { useTheme } from "../theme/theme-scope";
import type { ColorName } from "../theme/tokens";
import { mergeClasses } from "../utils/merge-classes";
import { type Glyph, Icon } from "./icon";
import { Text } from "./text";

const frameStyles = cva(
  "max-w-full flex-row items-center justify-center rounded-md py-1 active:opacity-70",
  {
    variants: {
      variant: {
        solid: "bg-primary",
        outline: "border border-input",
        secondary: "bg-secondary",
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

type TouchHandlers = Pick<
  PressableProps,
  "onPressIn" | "onPressOut" | "onPointerDown" | "onPointerCancel"
>;

export type ButtonProps = TouchHandlers & {
  label: string;
  onPress: () => void;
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
  ref?: Ref<View>;
};

export const Button = memo(function Button({
  label,
  onPress,
  variant = "solid",
  color = LABEL_COLORS[variant],
  icon,
  iconOnly = false,
  spokenLabel = label,
  compact = iconOnly,
  disabled = false,
  busy = false,
  className,
  ...pressableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  // Hidden, not removed, so that the button keeps its size.
  const hiddenWhileBusy = busy ? "opacity-0" : undefined;
  return (
    <Pressable
      {...pressableProps}
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => onPress()}
      className={mergeClasses(
        frameStyles({ variant, compact }),
        disabled && "opacity-50",
        className,
      )}
    >
      {icon && (
        <Icon
          className={hiddenWhileBusy}
          glyph={icon}
          color={color}
          size={compact && !iconOnly ? 16 : 20}
        />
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
    </Pressable>
  );
});
