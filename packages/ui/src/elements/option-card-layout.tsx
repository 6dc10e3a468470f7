export type OptionCardProps = {
  title: string;
  figure: string;
  detail: string;
  /** Draws the eye to the detail. */
  isStressed: boolean;
  onPress: () => void;
};

/** A title and a figure on one line, and a detail beneath. */
export const OPTION_LAYOUT = {
  card: "flex-row flex-wrap items-center gap-x-3 rounded-lg border border-border bg-card px-3 py-1 active:opacity-70",
  title: "shrink grow basis-28",
  detail: "w-full",
} as const;
