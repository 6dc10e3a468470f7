import type { ReactNode } from "react";
import { useAnnouncement } from "../utils/use-announcement";
import { Text, type TextProps } from "./text";

type LiveTextProps = Omit<TextProps, "children"> & { children: string };

/** A message that screen readers speak when it appears or changes. */
export function LiveText(props: LiveTextProps): ReactNode {
  useAnnouncement(props.children);
  return <Text role="alert" aria-live="polite" size="sm" {...props} />;
}
