import { dishesAtom } from "@splitter/app/atoms/dishes";
import { beginSetupAtom } from "@splitter/app/atoms/setup-draft";
import { StorageNotice } from "@splitter/app/components/storage-notice";
import { links } from "@splitter/app/navigation/links";
import {
  Button,
  EmptyState,
  HistoryIcon,
  Page,
  PageFooter,
  PeopleIcon,
  PlusIcon,
  PotIcon,
  WrapRow,
} from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { SearchableDishes } from "./searchable-dishes";

function addDish(): void {
  router.navigate(links.newDish);
}

export function DishListScreen(): ReactNode {
  const hasDishes = useAtomValue(dishesAtom).length > 0;
  const beginSetup = useSetAtom(beginSetupAtom);

  return (
    <Page
      title="Dishes"
      headerActions={
        <>
          <Button
            label="Participants"
            icon={PeopleIcon}
            variant="ghost"
            compact
            onPress={() => router.navigate(links.participants)}
          />
          <Button
            label="History"
            icon={HistoryIcon}
            variant="ghost"
            compact
            onPress={() => router.navigate(links.history)}
          />
        </>
      }
    >
      {hasDishes ? (
        <SearchableDishes />
      ) : (
        <ScrollView contentContainerClassName="grow justify-center px-4">
          <StorageNotice />
          <EmptyState
            icon={PotIcon}
            title="No dishes yet"
            message="Add what you cooked, then type in the receipts to see who pays whom."
          >
            <Button label="Add dish" icon={PlusIcon} className="px-6" onPress={addDish} />
          </EmptyState>
        </ScrollView>
      )}
      <PageFooter>
        <WrapRow>
          {hasDishes && (
            <Button
              label="Add dish"
              icon={PlusIcon}
              variant="outline"
              className="grow"
              onPress={addDish}
            />
          )}
          <Button
            label="Calculate"
            variant={hasDishes ? "solid" : "secondary"}
            disabled={!hasDishes}
            className="grow"
            onPress={() => {
              beginSetup();
              router.navigate(links.setup);
            }}
          />
        </WrapRow>
      </PageFooter>
    </Page>
  );
}
