import { t } from "@lingui/core/macro";
import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import { rowsOfDishAtom } from "@splitter/app/atoms/ingredients";
import { mayBelongTo } from "@splitter/app/atoms/stored/damage";
import { EmptyList } from "@splitter/app/components/empty-list";
import { MissingRecord } from "@splitter/app/components/missing-record";
import { StorageNotice } from "@splitter/app/components/storage-notice";
import { useDeleteDish } from "@splitter/app/hooks/use-delete-dish";
import { links } from "@splitter/app/navigation/links";
import { formatDate } from "@splitter/app/wording/formats";
import {
  Button,
  Heading,
  List,
  Page,
  PageFooter,
  PencilIcon,
  PlusIcon,
  ReceiptIcon,
  TrashIcon,
  WrapRow,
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
  return <DishDetail key={id} id={id} />;
}

function DishDetail({ id }: { id: string }): ReactNode {
  const dish = useAtomValue(dishByIdAtom).get(id);
  const rows = useAtomValue(rowsOfDishAtom)(id);
  const deleteDish = useDeleteDish();
  if (!dish) return <MissingRecord of="dishes" />;

  return (
    <Page
      title={dish.name}
      subtitle={formatDate(dish.date)}
      onBack={backToDishes}
      headerActions={
        <>
          <Button
            label={t`Edit dish`}
            icon={PencilIcon}
            iconOnly
            variant="ghost"
            onPress={() => router.navigate(links.editDish(id))}
          />
          <Button
            label={t`Delete dish`}
            icon={TrashIcon}
            iconOnly
            variant="ghost"
            color="subtle"
            onPress={() => deleteDish(dish, backToDishes)}
          />
        </>
      }
    >
      <List
        data={rows}
        keyExtractor={(row) => row.id}
        ItemSeparatorComponent={null}
        renderItem={({ item }) => <IngredientRow row={item} />}
        ListHeaderComponent={
          <View className="gap-4 pb-2">
            <StorageNotice
              concerns={{
                ingredients: mayBelongTo("dishId", [id]),
                dishes: mayBelongTo("id", [id]),
              }}
            />
            {rows.length > 0 && (
              <>
                <TotalsCard rows={rows} date={dish.date} />
                <Heading>{t`Ingredients`}</Heading>
              </>
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyList
            of="ingredients"
            icon={ReceiptIcon}
            title={t`No ingredients yet`}
            message={t`Add each line of the receipts, and say how much of it went into this dish.`}
          />
        }
      />
      <PageFooter>
        <WrapRow>
          {rows.length > 0 && (
            <Button
              label={t`Next dish`}
              variant="outline"
              className="grow"
              onPress={() => router.navigate(links.nextDish(dish.date))}
            />
          )}
          <Button
            label={t`Add ingredient`}
            icon={PlusIcon}
            className="grow"
            onPress={() => router.navigate(links.newIngredient(id))}
          />
        </WrapRow>
      </PageFooter>
    </Page>
  );
}
