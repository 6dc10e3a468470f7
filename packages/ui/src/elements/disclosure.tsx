import type { ReactNode } from "react";
import { ChevronDownIcon, ChevronUpIcon } from "../icons";
import { mergeClasses } from "../utils/merge-classes";
import { Icon } from "./icon";
import { Tappable, type TappableProps } from "./tappable";

type Openable = { isOpen: boolean };

/** A row that opens and closes what lies under it. */
export function Disclosure({ isOpen, className, ...props }: TappableProps & Openable): ReactNode {
  return (
    <Tappable
      role="button"
      aria-expanded={isOpen}
      {...props}
      className={mergeClasses("min-h-11 justify-center active:opacity-70", className)}
    />
  );
}

export function DisclosureArrow({ isOpen }: Openable): ReactNode {
  return <Icon glyph={isOpen ? ChevronUpIcon : ChevronDownIcon} color="subtle" size={16} />;
}
