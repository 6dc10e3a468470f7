import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { shareTextOfAtom } from "./preview-atoms";

/** Bare text, which is far cheaper to render again for everyone than the caption around it. */
export function ShareText({ personId }: { personId: string }): ReactNode {
  return useAtomValue(shareTextOfAtom)(personId);
}
