import { dishesAtom } from "@splitter/app/atoms/dishes";
import { editDraftAtom } from "@splitter/app/atoms/setup-draft";
import { links } from "@splitter/app/navigation/links";
import { Button, List, Page, PageFooter } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { CalculateFooter } from "./calculate-footer";
import { DishChoiceRow, dishChoicesAtom } from "./dish-choices";
import { tickDishes } from "./draft-edits";
import { tickedDishesAtom } from "./setup-atoms";

function backToSetup(): void {
  router.dismissTo(links.setup);
}

export function AllDishesScreen(): ReactNode {
  return (
    <Page title="All dishes" onBack={backToSetup} headerActions={<TickAllButton />}>
      <List
        data={useAtomValue(dishChoicesAtom)}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        ItemSeparatorComponent={null}
        renderItem={({ item }) => <DishChoiceRow choice={item} />}
      />
      <PageFooter>
        <CalculateFooter onDone={backToSetup} />
      </PageFooter>
    </Page>
  );
}

function TickAllButton(): ReactNode {
  const dishes = useAtomValue(dishesAtom);
  const isAllTicked = useAtomValue(tickedDishesAtom).length === dishes.length;
  const editDraft = useSetAtom(editDraftAtom);
  return (
    <Button
      label={isAllTicked ? "Untick all" : "Tick all"}
      variant="ghost"
      compact
      onPress={() =>
        editDraft(
          tickDishes(
            dishes.map(({ id }) => id),
            !isAllTicked,
          ),
        )
      }
    />
  );
}
