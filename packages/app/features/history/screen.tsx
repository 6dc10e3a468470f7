import { historyAtom } from "@splitter/app/atoms/calculations";
import { links } from "@splitter/app/navigation/links";
import { EmptyState, HistoryIcon, List, Page } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { HistoryRow } from "./history-row";

export function HistoryScreen(): ReactNode {
  return (
    <Page title="History" onBack={() => router.dismissTo(links.dishes)}>
      <List
        data={useAtomValue(historyAtom)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        ListEmptyComponent={
          <EmptyState
            icon={HistoryIcon}
            title="No saved calculations yet"
            message="Tap “Save calculation” on a result to keep it here."
          />
        }
      />
    </Page>
  );
}
