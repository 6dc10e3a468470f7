import { cva, type VariantProps } from "class-variance-authority";
import { createContext, type ReactNode, useContext } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from "react-native";
import { languageFont } from "../theme/language-font";
import { limitedSize } from "../theme/text-scale";
import { useTheme } from "../theme/theme-scope";
import { type ColorName, LIMITED_TEXT_SCALE, TYPE_SCALE } from "../theme/tokens";
import { mergeClasses } from "../utils/merge-classes";

const textStyles = cva("min-w-0 text-left font-sans", {
  variants: {
    size: {
      "2xs": "text-2xs",
      xs: "text-xs",
      sm: "text-sm",
      md: "text-md",
      base: "text-base",
      lg: "text-lg",
      xl: "text-xl tracking-tight",
      "2xl": "text-2xl tracking-tight",
    },
    strong: { true: "font-semibold" },
  },
});

const TABULAR: TextStyle = { fontVariant: ["tabular-nums"] };

type TextLook = VariantProps<typeof textStyles> & {
  color?: ColorName;
  tabular?: boolean;
  /** It grows with the user's text size only so far. */
  isLimited?: boolean;
};
export type TextProps = Omit<NativeTextProps, "style"> & TextLook;

const LookContext = createContext<TextLook>({});

/** Gives a look to all text inside it, unless that text names its own. */
export function TextBlock({ children, ...look }: TextLook & { children: ReactNode }): ReactNode {
  const inherited = useContext(LookContext);
  return <LookContext value={{ ...inherited, ...look }}>{children}</LookContext>;
}

export function Text(own: TextProps): ReactNode {
  const inherited = useContext(LookContext);
  const {
    size,
    strong,
    color = "foreground",
    tabular,
    isLimited,
    className,
    ...props
  } = { ...inherited, ...own };
  const { colors, pictureScale } = useTheme();
  const step = size ?? "base";
  const maxScale = isLimited || step === "2xl" ? LIMITED_TEXT_SCALE : undefined;
  const { fontSize, lineHeight } = TYPE_SCALE[step];
  return (
    <NativeText
      {...props}
      allowFontScaling={!pictureScale}
      maxFontSizeMultiplier={maxScale}
      className={mergeClasses(textStyles({ size: step, strong }), className)}
      style={{
        color: colors[color],
        ...(maxScale && limitedSize(TYPE_SCALE[step], maxScale)),
        // A browser's capture lays out tabular figures but draws proportional ones.
        ...(pictureScale
          ? { fontSize: fontSize * pictureScale, lineHeight: lineHeight * pictureScale }
          : tabular && TABULAR),
        ...languageFont(fontSize * (pictureScale ?? 1)),
      }}
    />
  );
}

/** Secondary text. */
export function Caption(props: TextProps): ReactNode {
  return <Text size="sm" color="subtle" {...props} />;
}

export function Heading({ level = 2, ...props }: TextProps & { level?: 1 | 2 }): ReactNode {
  return (
    <Text role="heading" aria-level={level} strong size={level === 1 ? "xl" : "lg"} {...props} />
  );
}
