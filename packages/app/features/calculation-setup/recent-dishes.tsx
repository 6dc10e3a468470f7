import { plural, t } from "@lingui/core/macro";
import { settledDishIdsAtom } from "@splitter/app/atoms/calculations";
import { dishesAtom, underDays } from "@splitter/app/atoms/dishes";
import { tickedDishesAtom, tickedIdsAtom } from "@splitter/app/atoms/setup";
import { useReplaceSetup } from "@splitter/app/hooks/use-replace-setup";
import { links } from "@splitter/app/navigation/links";
import { formatDateRange } from "@splitter/app/wording/formats";
import { BLANK_SETUP } from "@splitter/core";
import { Button, Caption, ChevronUpIcon, Heading, ParticipantsIcon, Text } from "@splitter/ui";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { DishChoiceRow } from "./dish-choice-row";
import { useEditSetup } from "./use-edit-setup";
import { WhoHadCaption, WhoHadPanel } from "./who-had";

const MOST_UNSETTLED = 6;
const MOST_TICKED = 30;

/** What is ticked, and the latest unsettled dishes, so that the people below stay close. */
export function RecentDishes(): ReactNode {
  const dishes = useAtomValue(dishesAtom);
  const settledIds = useAtomValue(settledDishIdsAtom);
  const tickedIds = useAtomValue(tickedIdsAtom);
  const ticked = useAtomValue(tickedDishesAtom);
  const editSetup = useEditSetup();
  const replaceSetup = useReplaceSetup();
  const [openId, setOpenId] = useState<string>();

  const unsettled = dishes.filter(({ id }) => !settledIds.has(id)).slice(0, MOST_UNSETTLED);
  const wanted = [...ticked.slice(-MOST_TICKED), ...unsettled];
  const openDates = new Set(wanted.map(({ date }) => date));
  const ofOpenDates = dishes.filter(({ date }) => openDates.has(date)).slice(0, MOST_TICKED);
  const shownIds = new Set([...wanted, ...ofOpenDates].map(({ id }) => id));
  const choices = underDays(dishes).filter((choice) =>
    choice.kind === "day" ? choice.dishIds.some((id) => shownIds.has(id)) : shownIds.has(choice.id),
  );
  const unseen = ticked.slice(0, -MOST_TICKED);
  const unseenCount = unseen.length;
  const dates = formatDateRange(unseen);
  const count = dishes.length;

  return (
    <View className="gap-1">
      <View className="-mr-2 min-h-11 flex-row flex-wrap items-center justify-between">
        <Heading>{t`Dishes`}</Heading>
        {ticked.length > 0 && (
          <Button
            label={t`Start over`}
            variant="ghost"
            compact
            onPress={() => replaceSetup(() => editSetup(() => BLANK_SETUP))}
          />
        )}
      </View>
      <View>
        {choices.map((choice) => {
          if (choice.kind === "day") return <DishChoiceRow key={choice.id} choice={choice} />;
          const { dish } = choice;
          const isOpen = dish.id === openId && tickedIds.has(dish.id);
          return (
            <View key={dish.id}>
              <View className="flex-row items-start">
                <View className="flex-1">
                  <DishChoiceRow choice={choice} />
                </View>
                <View className="mt-0.5 w-11">
                  {tickedIds.has(dish.id) && (
                    <Button
                      label={t`Who had ${{ dishName: dish.name }}`}
                      icon={isOpen ? ChevronUpIcon : ParticipantsIcon}
                      iconOnly
                      variant="ghost"
                      aria-expanded={isOpen}
                      onPress={() => setOpenId(isOpen ? undefined : dish.id)}
                    />
                  )}
                </View>
              </View>
              {isOpen ? <WhoHadPanel dish={dish} /> : <WhoHadCaption dishId={dish.id} />}
            </View>
          );
        })}
      </View>
      {choices.length === 0 && (
        <Caption className="pb-1">
          {count === 0 ? t`There are no dishes to tick.` : t`Every dish has been calculated.`}
        </Caption>
      )}
      {unseenCount > 0 && (
        <Text size="sm" strong>
          {t`Also ticked: ${plural(unseenCount, { one: "# dish", other: "# dishes" })} of ${dates}`}
        </Text>
      )}
      {shownIds.size < count && (
        <Button
          label={plural(count, { one: "Show the settled dish", other: "Show all # dishes" })}
          variant="outline"
          compact
          onPress={() => router.navigate(links.allDishes)}
        />
      )}
    </View>
  );
}
