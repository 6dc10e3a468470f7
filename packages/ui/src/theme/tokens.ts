const light = {
  background: "hsl(0, 0%, 100%)",
  card: "hsl(0, 0%, 100%)",
  foreground: "hsl(334, 55%, 1%)",
  primary: "hsl(192, 70%, 32%)",
  "on-primary": "hsl(0, 0%, 100%)",
  tint: "hsl(192, 55%, 95%)",
  destructive: "hsl(32, 100%, 32%)",
  error: "hsl(0, 84%, 46%)",
  secondary: "hsl(192, 55%, 95%)",
  "on-secondary": "hsl(192, 70%, 32%)",
  muted: "hsl(210, 10%, 95%)",
  subtle: "hsl(210, 6%, 38%)",
  border: "hsl(210, 10%, 88%)",
  input: "hsl(210, 5%, 55%)",
  ring: "hsl(199, 64%, 47%)",
  scrim: "rgba(0, 0, 0, 0.7)",
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  background: "hsl(217, 9%, 17%)",
  card: "hsl(210, 9%, 13%)",
  foreground: "hsl(334, 34%, 98%)",
  primary: "hsl(192, 70%, 44%)",
  "on-primary": "hsl(210, 9%, 13%)",
  tint: "hsl(192, 45%, 13%)",
  destructive: "hsl(32, 100%, 49%)",
  error: "hsl(0, 84%, 67%)",
  secondary: "hsl(214, 5%, 27%)",
  "on-secondary": "hsl(0, 0%, 100%)",
  muted: "hsl(210, 9%, 13%)",
  subtle: "hsl(0, 0%, 70%)",
  border: "hsl(214, 5%, 27%)",
  input: "hsl(214, 5%, 46%)",
  ring: "hsl(192, 70%, 44%)",
  scrim: "rgba(0, 0, 0, 0.7)",
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export const FONT_FAMILY = "Inter";

export const TYPE_SCALE = {
  "2xs": { fontSize: 12, lineHeight: 16 },
  xs: { fontSize: 13, lineHeight: 18 },
  sm: { fontSize: 14, lineHeight: 20 },
  md: { fontSize: 15, lineHeight: 20 },
  base: { fontSize: 16, lineHeight: 24 },
  lg: { fontSize: 18, lineHeight: 26 },
  xl: { fontSize: 20, lineHeight: 28 },
  "2xl": { fontSize: 28, lineHeight: 36 },
};

/** The most that a page is wide. */
export const PHONE_WIDTH = 480;

/** How far totals, headers and footers grow with the text size. Further would crowd a page out. */
export const LIMITED_TEXT_SCALE = 1.35;
