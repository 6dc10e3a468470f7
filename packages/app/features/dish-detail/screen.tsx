import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import { rowsOfDishAtom } from "@splitter/app/atoms/ingredients";
import { DeadEnd } from "@splitter/app/components/dead-end";
import { useDeleteDish } from "@splitter/app/hooks/use-delete-dish";
import { links } from "@splitter/app/navigation/links";
import { formatDate } from "@splitter/core";
import {
  Button,
  Caption,
  EmptyState,
  Heading,
  List,
  Page,
  PageFooter,
  PencilIcon,
  PlusIcon,
  ReceiptIcon,
  TrashIcon,
} from "@splitter/ui";
import { router, useLocalSearchParams } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IngredientRow } from "./ingredient-row";
import { TotalsCard } from "./totals-card";

function backToDishes(): void {
  router.dismissTo(links.dishes);
}

export function DishDetailScreen(): ReactNode {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  return <DishDetail id={id} />;
}

function DishDetail({ id }: { id: string }): ReactNode {
  const dish = useAtomValue(dishByIdAtom).get(id);
  const rows = useAtomValue(rowsOfDishAtom)(id);
  const deleteDish = useDeleteDish();
  if (!dish) return <DeadEnd title="This dish is gone" />;

  return (
    <Page title={dish.name} onBack={backToDishes}>
      <List
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <IngredientRow row={item} />}
        ListHeaderComponent={
          <View className="-mt-2 gap-2 pb-2">
            <View className="-mr-2 flex-row flex-wrap items-center">
              <Caption className="grow">{formatDate(dish.date)}</Caption>
              <View className="shrink flex-row flex-wrap">
                <Button
                  label="Edit dish"
                  icon={PencilIcon}
                  variant="ghost"
                  compact
                  onPress={() => router.navigate(links.editDish(id))}
                />
                <Button
                  label="Delete dish"
                  icon={TrashIcon}
                  variant="ghost"
                  color="destructive"
                  compact
                  onPress={() => deleteDish(dish, backToDishes)}
                />
              </View>
            </View>
            {rows.length > 0 && (
              <>
                <TotalsCard rows={rows} />
                <Heading className="mt-4">Ingredients</Heading>
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={ReceiptIcon}
            title="No ingredients yet"
            message="Add each line of the receipts, and say how much of it went into this dish."
          />
        }
      />
      <PageFooter>
        <Button
          label="Add ingredient"
          icon={PlusIcon}
          onPress={() => router.navigate(links.newIngredient(id))}
        />
      </PageFooter>
    </Page>
  );
}
