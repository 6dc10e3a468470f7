import { t } from "@lingui/core/macro";
import { historyAtom } from "@splitter/app/atoms/calculations";
import { reportAtom } from "@splitter/app/atoms/setup";
import { saveReportAtom } from "@splitter/app/atoms/setup-actions";
import { DeadEnd } from "@splitter/app/components/dead-end";
import { showSuccess } from "@splitter/app/feedback/toast";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { links } from "@splitter/app/navigation/links";
import { findSaved, type Report } from "@splitter/core";
import { Button, CheckIcon, Notice } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { ResultPage } from "./result-page";
import { useWhenComplete } from "./use-when-complete";

export function ResultScreen(): ReactNode {
  const report = useAtomValue(reportAtom);
  if (report.ok) return <FreshResult report={report.value} />;
  return (
    <DeadEnd
      pageTitle={t`Result`}
      title={t`There is no result yet`}
      message={t`Choose the dishes and people first.`}
      wayBack={{ label: t`Back to setup`, onPress: () => router.dismissTo(links.setup) }}
    />
  );
}

function FreshResult({ report }: { report: Report }): ReactNode {
  const saveReport = useSetAtom(saveReportAtom);
  const whenComplete = useWhenComplete();
  const saved = findSaved(report, useAtomValue(historyAtom));
  const [openedAt] = useState(() => new Date().toISOString());
  const [wasSent, setWasSent] = useState(false);
  const save = (): boolean => trySaving(() => saveReport(report));

  return (
    <ResultPage
      title={t`Result`}
      back={links.setup}
      bill={saved ?? { ...report, createdAt: openedAt }}
      onSend={() => {
        save();
        setWasSent(true);
      }}
      notice={
        wasSent &&
        !saved && (
          <Notice
            message={t`Couldn't save this to History. Tap “Save calculation” to try again.`}
          />
        )
      }
      button={
        <Button
          label={saved ? t`Saved` : t`Save calculation`}
          icon={saved && CheckIcon}
          variant="outline"
          color={saved && "primary"}
          className="grow"
          onPress={() => whenComplete(() => save() && showSuccess(t`Saved to History`))}
        />
      }
    />
  );
}
