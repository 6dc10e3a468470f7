import { FONT_FAMILY, PALETTES, PHONE_WIDTH, TYPE_SCALE } from "./tokens";

const rem = (pixels: number): string => `${pixels / 16}rem`;
const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 3, 4, 6, 8, 11, 12, 14, 16, 20, 24, 28, 32];

// Type is in rem and all else in px, so a browser's text size acts as a phone's does.
export const tailwindTheme = {
  colors: Object.fromEntries(Object.keys(PALETTES.light).map((name) => [name, `var(--${name})`])),
  spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
  fontSize: Object.fromEntries(
    Object.entries(TYPE_SCALE).map(([name, { fontSize, lineHeight }]) => [
      name,
      [rem(fontSize), rem(lineHeight)],
    ]),
  ),
  borderRadius: { none: "0px", sm: "4px", md: "6px", lg: "8px", full: "9999px" },
  extend: {
    // Japanese faces come before the system's, which may draw kanji in their Chinese forms.
    fontFamily: {
      sans: [
        FONT_FAMILY,
        "Hiragino Sans",
        "Noto Sans CJK JP",
        "Yu Gothic UI",
        "system-ui",
        "sans-serif",
      ],
    },
    letterSpacing: { tight: "-0.4px" },
    maxWidth: { phone: `${PHONE_WIDTH}px`, dialog: "400px" },
  },
};
