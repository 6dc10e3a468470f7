import { t } from "@lingui/core/macro";
import { dishesAtom } from "@splitter/app/atoms/dishes";
import { formatDate, joinFacts } from "@splitter/app/wording/formats";
import { Select } from "@splitter/ui";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import type { FormValues } from "./form-values";

/** Moves a row that was entered under the wrong dish. */
export function DishPicker(): ReactNode {
  const dishes = useAtomValue(dishesAtom);
  const { field } = useController<FormValues, "dishId">({ name: "dishId" });
  const choices = dishes.map(({ id, name, date }) => ({
    value: id,
    label: joinFacts(name, formatDate(date)),
  }));
  if (dishes.length < 2) return null;
  return <Select label={t`Dish`} choices={choices} value={field.value} onChange={field.onChange} />;
}
