import { t } from "@lingui/core/macro";
import { dishesAtom } from "@splitter/app/atoms/dishes";
import { isDamagedAtom } from "@splitter/app/atoms/stored/damage";
import { RestoreButton } from "@splitter/app/components/restore-button";
import { StorageNotice } from "@splitter/app/components/storage-notice";
import { links } from "@splitter/app/navigation/links";
import {
  Button,
  EmptyState,
  Page,
  PageFooter,
  PlusIcon,
  PotIcon,
  SettingsIcon,
  WrapRow,
} from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { DeleteOffer } from "./held-dish";
import { CONCERNS, SearchableDishes } from "./searchable-dishes";

function addDish(): void {
  router.navigate(links.newDish);
}

export function DishListScreen(): ReactNode {
  const hasDishes = useAtomValue(dishesAtom).length > 0;
  const isDamaged = useAtomValue(isDamagedAtom)("dishes");
  const isEmpty = !hasDishes && !isDamaged;

  return (
    <Page
      title={t`Dishes`}
      headerActions={
        <>
          <Button
            label={t`Participants`}
            variant="ghost"
            compact
            onPress={() => router.navigate(links.participants)}
          />
          <Button
            label={t`History`}
            variant="ghost"
            compact
            onPress={() => router.navigate(links.history)}
          />
          <Button
            label={t`Settings`}
            icon={SettingsIcon}
            iconOnly
            variant="ghost"
            onPress={() => router.navigate(links.settings)}
          />
        </>
      }
    >
      {isEmpty ? (
        <ScrollView contentContainerClassName="grow justify-center px-4">
          <StorageNotice concerns={CONCERNS} className="mb-2" />
          <EmptyState
            icon={PotIcon}
            title={t`No dishes yet`}
            message={t`Add what you cooked, then type in the receipts to see who pays whom.`}
          >
            <Button label={t`Add dish`} icon={PlusIcon} className="px-6" onPress={addDish} />
            <RestoreButton label={t`Restore a backup`} variant="ghost" color="subtle" compact />
          </EmptyState>
        </ScrollView>
      ) : (
        <SearchableDishes />
      )}
      <PageFooter>
        <DeleteOffer>
          <WrapRow>
            {!isEmpty && (
              <Button
                label={t`Add dish`}
                icon={PlusIcon}
                variant="outline"
                className="grow"
                onPress={addDish}
              />
            )}
            <Button
              label={t`Calculate`}
              variant={hasDishes ? "solid" : "secondary"}
              disabled={!hasDishes}
              className="grow"
              onPress={() => router.navigate(links.setup())}
            />
          </WrapRow>
        </DeleteOffer>
      </PageFooter>
    </Page>
  );
}
