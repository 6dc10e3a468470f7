import { deleteCalculationAtom } from "@splitter/app/atoms/calculations";
import { useConfirmDelete } from "@splitter/app/feedback/use-confirm-delete";
import { useDishNames } from "@splitter/app/hooks/use-dish-names";
import { links } from "@splitter/app/navigation/links";
import { type Calculation, formatDate, formatYen } from "@splitter/core";
import { Button, Caption, Card, FigureRow, Tappable, Text, TrashIcon } from "@splitter/ui";
import { router } from "expo-router";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";

const NAMED_DISHES = 5;

export function HistoryRow({ entry }: { entry: Calculation }): ReactNode {
  const confirmDelete = useConfirmDelete();
  const deleteCalculation = useSetAtom(deleteCalculationAtom);
  const dishNames = useDishNames(entry.dishes, NAMED_DISHES);
  const date = formatDate(entry.createdAt);
  const name = `the calculation of ${date}`;

  return (
    <Card className="flex-row items-center p-0 pr-1">
      <Tappable
        role="button"
        onPress={() => router.navigate(links.saved(entry.id))}
        className="flex-1 py-3 pr-2 pl-4 active:opacity-70"
      >
        <FigureRow figure={formatYen(entry.totalYen)}>
          <Text strong>{date}</Text>
        </FigureRow>
        <Caption>{dishNames}</Caption>
      </Tappable>
      <Button
        label={`Delete ${name}`}
        icon={TrashIcon}
        iconOnly
        variant="ghost"
        color="destructive"
        onPress={() =>
          confirmDelete({
            name,
            consequence: "Its dishes stay.",
            remove: () => deleteCalculation(entry.id),
          })
        }
      />
    </Card>
  );
}
