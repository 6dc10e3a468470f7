import { t } from "@lingui/core/macro";
import { billsAtom } from "@splitter/app/atoms/bills";
import { EmptyList } from "@splitter/app/components/empty-list";
import { SearchableList } from "@splitter/app/components/searchable-list";
import { StorageNotice } from "@splitter/app/components/storage-notice";
import { useFirstFew } from "@splitter/app/hooks/use-first-few";
import { links } from "@splitter/app/navigation/links";
import { searchBills } from "@splitter/core";
import { HistoryIcon, Page } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { HistoryRow } from "./history-row";

const ROW_HEIGHT = 110;

export function HistoryScreen(): ReactNode {
  const bills = useAtomValue(billsAtom);
  const [query, setQuery] = useState("");
  const drawn = useFirstFew(searchBills(bills, query), 2);
  return (
    <Page title={t`History`} onBack={() => router.dismissTo(links.dishes)}>
      <SearchableList
        label={t`Search History`}
        placeholder={t`Dish, person, month or year`}
        query={query}
        onQueryChange={setQuery}
        fullHeight={bills.length * ROW_HEIGHT}
        data={drawn}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HistoryRow bill={item} />}
        ListHeaderComponent={
          <StorageNotice concerns={{ calculations: true, payments: true }} className="mb-4" />
        }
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
