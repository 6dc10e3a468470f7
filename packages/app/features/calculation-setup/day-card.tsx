import { t } from "@lingui/core/macro";
import { useDerived } from "@splitter/app/hooks/use-derived";
import { formatDate, joinWithDots } from "@splitter/app/wording/formats";
import { describeWhoHad } from "@splitter/app/wording/sharing";
import type { Dish } from "@splitter/core";
import {
  Button,
  Card,
  ChevronDownIcon,
  ChevronUpIcon,
  ParticipantsIcon,
  ShowMore,
} from "@splitter/ui";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { DayChoiceRow, DishChoiceRow } from "./dish-choice-row";
import { useDraft } from "./draft-scope";
import { useTicks } from "./use-ticks";
import { WhoHadPanel } from "./who-had";

type DayCardProps = {
  date: string;
  dishes: readonly Dish[];
  /** It is the likeliest day to be ticked next. */
  isNext: boolean;
};

/** Open while its dishes are being ticked. Then it folds, which brings the ratios into view. */
export function DayCard({ date, dishes, isNext }: DayCardProps): ReactNode {
  const { tickedCount, isFull } = useTicks(dishes);
  const [isOpened, setIsOpened] = useState<boolean>();
  const isOpen = isOpened ?? (isNext || (tickedCount > 0 && !isFull));
  return (
    <Card className="overflow-hidden p-0">
      <View className="flex-row items-center bg-tint pl-3">
        <DayChoiceRow date={date} />
        <Button
          label={t`Dishes of ${{ date: formatDate(date) }}`}
          icon={isOpen ? ChevronUpIcon : ChevronDownIcon}
          iconOnly
          variant="ghost"
          aria-expanded={isOpen}
          onPress={() => setIsOpened(!isOpen)}
        />
      </View>
      {isOpen && (
        <ShowMore
          items={dishes}
          firstCount={12}
          renderItem={(dish) => <DishOfDay key={dish.id} dish={dish} />}
        />
      )}
    </Card>
  );
}

function DishOfDay({ dish }: { dish: Dish }): ReactNode {
  const { draftAtom, listedAtom, tickedIdsAtom } = useDraft();
  const isTicked = useAtomValue(tickedIdsAtom).has(dish.id);
  const whoHad = describeWhoHad(useAtomValue(listedAtom), dish.id);
  const isEqual = useDerived((get) => get(draftAtom).equalDishIds.includes(dish.id));
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="border-border border-t">
      <View className="flex-row items-center pl-3">
        <DishChoiceRow
          dish={dish}
          note={isTicked && !isOpen ? joinWithDots(isEqual && t`Split equally`, whoHad) : undefined}
        />
        <View className="w-11">
          {isTicked && (
            <Button
              label={t`Who had ${{ dishName: dish.name }}`}
              icon={isOpen ? ChevronUpIcon : ParticipantsIcon}
              iconOnly
              variant="ghost"
              aria-expanded={isOpen}
              onPress={() => setIsOpen(!isOpen)}
            />
          )}
        </View>
      </View>
      {isOpen && isTicked && <WhoHadPanel dish={dish} isEqual={isEqual} />}
    </View>
  );
}
