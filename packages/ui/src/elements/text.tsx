import { cva, type VariantProps } from "class-variance-authority";
import { memo, type ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { useTheme } from "../theme/theme-scope";
import { type ColorName, TYPE_SCALE } from "../theme/tokens";
import { mergeClasses } from "../utils/merge-classes";

const textStyles = cva("min-w-0 font-sans", {
  variants: {
    size: {
      sm: "text-sm",
      base: "text-base",
      lg: "text-lg",
      xl: "text-xl tracking-tight",
      "2xl": "text-2xl tracking-tight",
    },
    strong: { true: "font-semibold" },
  },
});

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

export type TextProps = Omit<NativeTextProps, "style"> &
  VariantProps<typeof textStyles> & { color?: ColorName; tabular?: boolean };

export const Text = memo(function Text({
  size,
  strong,
  color = "foreground",
  tabular,
  className,
  ...props
}: TextProps): ReactNode {
  const { colors, isPicture } = useTheme();
  const step = size ?? "base";
  // Page titles and totals are large already. Doubled, they would crowd a small screen out.
  const isFixed = isPicture || step === "xl" || step === "2xl";
  return (
    <NativeText
      {...props}
      allowFontScaling={!isFixed}
      className={mergeClasses(textStyles({ size: step, strong }), className)}
      style={{
        color: colors[color],
        ...(isFixed && TYPE_SCALE[step]),
        // A browser's capture lays out tabular figures but draws proportional ones.
        ...(tabular && !isPicture && TABULAR),
      }}
    />
  );
});

/** Secondary text. */
export function Caption(props: TextProps): ReactNode {
  return <Text size="sm" color="subtle" {...props} />;
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }): ReactNode {
  return (
    <Text role="heading" aria-level={level} strong size={level === 1 ? "xl" : "lg"} {...props} />
  );
}
