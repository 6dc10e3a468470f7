import { useLingui } from "@lingui/react";
import { restoreCountAtom } from "@splitter/app/atoms/backup";
import { useAtomValue } from "jotai";
import { Fragment, type ReactNode } from "react";

/** Draws a screen afresh after a restore, and in a new language, since translated text is memoised. */
export function FreshScreen({ children }: { children: ReactNode }): ReactNode {
  const restoreCount = useAtomValue(restoreCountAtom);
  return <Fragment key={`${useLingui().i18n.locale} ${restoreCount}`}>{children}</Fragment>;
}
