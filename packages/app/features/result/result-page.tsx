import { StorageNotice } from "@splitter/app/components/storage-notice";
import type { Report } from "@splitter/core";
import { Button, ChevronDownIcon, Page } from "@splitter/ui";
import { type Href, router } from "expo-router";
import { type ReactNode, useRef } from "react";
import { ScrollView } from "react-native";
import { PeopleCard } from "./people-card";
import { ResultActions } from "./result-actions";
import { SummaryCard } from "./summary-card";
import { TransfersCard } from "./transfers-card";

type ResultPageProps = { report: Report; isFresh: boolean; back: Href; extraAction?: ReactNode };

export function ResultPage({ report, isFresh, back, extraAction }: ResultPageProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);

  return (
    <Page title={isFresh ? "Result" : "Saved result"} onBack={() => router.dismissTo(back)}>
      {/* A saved result holds no control, so a keyboard needs the view itself to scroll it. */}
      <ScrollView
        ref={scrollView}
        tabIndex={isFresh ? undefined : 0}
        contentContainerClassName="gap-4 px-4 pt-2 pb-4"
      >
        {isFresh && <StorageNotice />}
        <SummaryCard
          report={report}
          action={
            report.transfers.length > 0 && (
              <Button
                label="Show"
                spokenLabel="Show who pays whom"
                icon={ChevronDownIcon}
                variant="ghost"
                compact
                className="-mr-2"
                onPress={() => scrollView.current?.scrollToEnd()}
              />
            )
          }
        />
        <PeopleCard report={report} isTraceable={isFresh} />
        <TransfersCard report={report} />
      </ScrollView>
      <ResultActions report={report}>{extraAction}</ResultActions>
    </Page>
  );
}
