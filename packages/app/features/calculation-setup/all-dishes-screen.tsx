import { t } from "@lingui/core/macro";
import { dishesAtom, underDays } from "@splitter/app/atoms/dishes";
import { tickedDishesAtom } from "@splitter/app/atoms/setup";
import { links } from "@splitter/app/navigation/links";
import { Button, List, Page, PageFooter } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { DishChoiceRow } from "./dish-choice-row";
import { TickedTotal } from "./ticked-total";
import { useTickDishes } from "./use-tick-dishes";

function backToSetup(): void {
  router.dismissTo(links.setup);
}

export function AllDishesScreen(): ReactNode {
  const dishes = useAtomValue(dishesAtom);
  return (
    <Page title={t`All dishes`} onBack={backToSetup} headerActions={<TickAllButton />}>
      <List
        data={underDays(dishes)}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        ItemSeparatorComponent={null}
        renderItem={({ item }) => <DishChoiceRow choice={item} />}
      />
      <PageFooter>
        <TickedTotal />
        <Button label={t`Done`} onPress={backToSetup} />
      </PageFooter>
    </Page>
  );
}

function TickAllButton(): ReactNode {
  const dishes = useAtomValue(dishesAtom);
  const isAllTicked = useAtomValue(tickedDishesAtom).length === dishes.length;
  const tickDishes = useTickDishes();
  return (
    <Button
      label={isAllTicked ? t`Untick all` : t`Tick all`}
      variant="ghost"
      compact
      onPress={() =>
        tickDishes(
          dishes.map(({ id }) => id),
          !isAllTicked,
        )
      }
    />
  );
}
