import { t } from "@lingui/core/macro";
import { dishesAtom } from "@splitter/app/atoms/dishes";
import { DayList, underDays } from "@splitter/app/components/day-list";
import { links } from "@splitter/app/navigation/links";
import { countDishes, joinWithDots } from "@splitter/app/wording/formats";
import { formatYen, searchDishes } from "@splitter/core";
import { Button, Page, PageFooter, Text } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { DayChoiceRow, DishChoiceRow } from "./dish-choice-row";
import { DraftScope, useDraft, useSubtitle } from "./draft-scope";
import { useTicks } from "./use-ticks";

export function AllDishesScreen(): ReactNode {
  return (
    <DraftScope>
      <AllDishesPage />
    </DraftScope>
  );
}

function AllDishesPage(): ReactNode {
  const { billId, dataAtom } = useDraft();
  const { dishes: ticked, spending } = useAtomValue(dataAtom);
  const [query, setQuery] = useState("");
  const found = searchDishes(useAtomValue(dishesAtom), query);
  const { isFull, toggle } = useTicks(found);
  const backToSetup = (): void => router.dismissTo(links.setup(billId));
  return (
    <Page
      title={t`All dishes`}
      subtitle={useSubtitle()}
      onBack={backToSetup}
      headerActions={
        <Button
          label={isFull ? t`Untick all` : t`Tick all`}
          variant="ghost"
          compact
          disabled={found.length === 0}
          onPress={toggle}
        />
      }
    >
      <DayList
        data={underDays(found)}
        query={query}
        onQueryChange={setQuery}
        renderRow={({ date, dish }) => (
          <View className="flex-row px-3">
            {dish ? <DishChoiceRow dish={dish} /> : <DayChoiceRow date={date} />}
          </View>
        )}
      />
      <PageFooter>
        <Text size="sm" strong tabular className="text-right">
          {joinWithDots(countDishes(ticked.length), formatYen(spending.totalYen))}
        </Text>
        <Button label={t`Done`} onPress={backToSetup} />
      </PageFooter>
    </Page>
  );
}
