import { historyAtom } from "@splitter/app/atoms/calculations";
import { DeadEnd } from "@splitter/app/components/dead-end";
import { links } from "@splitter/app/navigation/links";
import { useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { ResultPage } from "./result-page";

export function SavedResultScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const entry = useAtomValue(historyAtom).find((saved) => saved.id === id);
  if (!entry) return <DeadEnd title="This calculation is gone" />;
  return <ResultPage report={entry} isFresh={false} back={links.history} />;
}
