import { isDamagedAtom } from "@splitter/app/atoms/stored/damage";
import type { StoredKey } from "@splitter/app/atoms/stored/slots";
import { EmptyState } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ComponentProps, ReactNode } from "react";

type EmptyListProps = ComponentProps<typeof EmptyState> & { of: StoredKey };

/** Says that there is nothing yet, unless something is there that could not be read. */
export function EmptyList({ of, ...state }: EmptyListProps): ReactNode {
  return useAtomValue(isDamagedAtom)(of) ? null : <EmptyState {...state} />;
}
