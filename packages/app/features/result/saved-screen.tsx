import { t } from "@lingui/core/macro";
import { historyAtom, replacedIdsAtom } from "@splitter/app/atoms/calculations";
import { reopenCalculationAtom } from "@splitter/app/atoms/setup-actions";
import { MissingRecord } from "@splitter/app/components/missing-record";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { useReplaceSetup } from "@splitter/app/hooks/use-replace-setup";
import { links } from "@splitter/app/navigation/links";
import { Button } from "@splitter/ui";
import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { ResultPage } from "./result-page";

export function SavedResultScreen(): ReactNode {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const entry = useAtomValue(historyAtom).find((saved) => saved.id === id);
  const isReplaced = useAtomValue(replacedIdsAtom).has(id);
  const reopen = useSetAtom(reopenCalculationAtom);
  const replaceSetup = useReplaceSetup();
  if (!entry) return <MissingRecord title={t`This calculation is gone`} />;

  const calculateAgain = (): void => {
    trySaving(() => reopen(entry));
    router.navigate(links.setup);
  };
  return (
    <ResultPage
      title={t`Saved result`}
      back={links.history}
      bill={entry}
      warning={isReplaced ? t`A later correction replaces this result.` : undefined}
      button={
        <Button
          label={t`Calculate again`}
          variant="outline"
          className="grow"
          onPress={() => replaceSetup(calculateAgain)}
        />
      }
    />
  );
}
