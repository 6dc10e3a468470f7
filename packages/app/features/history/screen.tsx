import { t } from "@lingui/core/macro";
import { historyAtom } from "@splitter/app/atoms/calculations";
import { EmptyList } from "@splitter/app/components/empty-list";
import { StorageNotice } from "@splitter/app/components/storage-notice";
import { links } from "@splitter/app/navigation/links";
import { HistoryIcon, List, Page } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { HistoryRow } from "./history-row";

export function HistoryScreen(): ReactNode {
  const history = useAtomValue(historyAtom);
  return (
    <Page title={t`History`} onBack={() => router.dismissTo(links.dishes)}>
      <List
        data={[...history].reverse()}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        ListHeaderComponent={<StorageNotice className="mb-4" />}
        ListEmptyComponent={
          <EmptyList
            of="calculations"
            icon={HistoryIcon}
            title={t`No saved calculations yet`}
            message={t`A result is kept here when you save it or send it.`}
          />
        }
      />
    </Page>
  );
}
