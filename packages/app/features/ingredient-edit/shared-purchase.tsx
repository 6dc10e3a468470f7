import { t } from "@lingui/core/macro";
import { newId } from "@splitter/app/atoms/new-id";
import { Button, Icon, LinkIcon, Text } from "@splitter/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useDishNames } from "./use-dish-names";
import { useIngredientForm, useReading } from "./use-ingredient-form";

/** Names the other dishes that draw on this row's purchase. */
export function SharedPurchase(): ReactNode {
  const form = useIngredientForm();
  const namesOf = useDishNames();
  const dishNames = useReading(({ others }) => namesOf(others));
  if (dishNames === "") return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 rounded-lg bg-tint py-2 pr-1 pl-3">
      <Icon glyph={LinkIcon} color="primary" size={16} />
      <Text size="sm" className="shrink grow basis-[9rem]">
        {t`Same purchase as in ${dishNames}. Changes apply there too.`}
      </Text>
      <Button
        label={t`Separate`}
        variant="ghost"
        compact
        className="ml-auto"
        onPress={() => form.fill({ purchaseId: newId() })}
      />
    </View>
  );
}
