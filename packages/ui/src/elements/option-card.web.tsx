import type { ReactNode } from "react";
import { OPTION_LAYOUT, type OptionCardProps } from "./option-card-layout";

/** Plain elements, which are light enough to appear within a keystroke's frame. */
export function OptionCard({
  title,
  figure,
  detail,
  isStressed,
  onPress,
}: OptionCardProps): ReactNode {
  return (
    <button
      type="button"
      className={`${OPTION_LAYOUT.card} flex break-words text-left font-sans text-sm text-subtle`}
      onClick={onPress}
    >
      <span className={`${OPTION_LAYOUT.title} min-w-0 text-base text-foreground`}>{title}</span>
      <span className="font-semibold">{figure}</span>
      <span className={`${OPTION_LAYOUT.detail} ${isStressed ? "text-primary" : ""}`}>
        {detail}
      </span>
    </button>
  );
}
