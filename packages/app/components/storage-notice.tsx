import { storageProblemAtom } from "@splitter/app/atoms/stored/health";
import { Notice } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";

export function StorageNotice({ className }: { className?: string }): ReactNode {
  const problem = useAtomValue(storageProblemAtom);
  return problem && <Notice message={problem} className={className} />;
}
