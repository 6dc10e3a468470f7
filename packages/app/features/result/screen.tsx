import { historyAtom, isAmongSaved, saveCalculationAtom } from "@splitter/app/atoms/calculations";
import { BLANK_DRAFT, editDraftAtom, peopleAt } from "@splitter/app/atoms/setup-draft";
import { DeadEnd } from "@splitter/app/components/dead-end";
import { showSuccess } from "@splitter/app/feedback/toast";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { links } from "@splitter/app/navigation/links";
import { fromResultParams, type ResultParams } from "@splitter/app/navigation/result-request";
import type { Report } from "@splitter/core";
import { Button, CheckIcon } from "@splitter/ui";
import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useEffect } from "react";
import { reportAtom } from "./report-atom";
import { ResultPage } from "./result-page";

export function ResultScreen(): ReactNode {
  const { dishes, people, ratios, unit } = useLocalSearchParams<Partial<ResultParams>>();
  const request = fromResultParams({ dishes, people, ratios, unit });
  const report = useAtomValue(reportAtom(request));

  // After a reload only the link knows the setup, and Back should still find it there.
  const editDraft = useSetAtom(editDraftAtom);
  useEffect(() => {
    if (!request) return;
    const { dishIds, roundingUnit } = request;
    editDraft((draft) =>
      draft === BLANK_DRAFT
        ? { dishIds: new Set(dishIds), roundingUnit, ...peopleAt(request.ratios) }
        : draft,
    );
  }, [request, editDraft]);

  if (!report) {
    return (
      <DeadEnd
        title="This result is out of date"
        message="Its dishes or people have changed."
        wayBack={{ label: "Back to setup", onPress: () => router.dismissTo(links.setup) }}
      />
    );
  }
  return (
    <ResultPage
      report={report}
      isFresh
      back={links.setup}
      extraAction={<SaveCalculationButton report={report} />}
    />
  );
}

function SaveCalculationButton({ report }: { report: Report }): ReactNode {
  const saveCalculation = useSetAtom(saveCalculationAtom);
  const editDraft = useSetAtom(editDraftAtom);
  const isSaved = isAmongSaved(report, useAtomValue(historyAtom));

  function save(): void {
    if (!trySaving(() => saveCalculation(report))) return;
    editDraft(() => ({ isSaved: true }));
    showSuccess("Saved to History");
  }

  return (
    <Button
      label={isSaved ? "Saved" : "Save calculation"}
      icon={isSaved ? CheckIcon : undefined}
      variant="outline"
      color={isSaved ? "primary" : undefined}
      className="grow"
      onPress={save}
    />
  );
}
