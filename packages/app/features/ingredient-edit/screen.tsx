import { t } from "@lingui/core/macro";
import { dishByIdAtom } from "@splitter/app/atoms/dishes";
import { ingredientsAtom } from "@splitter/app/atoms/ingredients";
import { newId } from "@splitter/app/atoms/new-id";
import { rosterAtom } from "@splitter/app/atoms/participants";
import { MissingRecord } from "@splitter/app/components/missing-record";
import { useLocalSearchParams } from "expo-router";
import { type Getter, useStore } from "jotai";
import { type ComponentProps, type ReactNode, useState } from "react";
import { IngredientEditor } from "./form";
import { blankValues, valuesOf } from "./form-values";
import { usualTaxAtom } from "./usual-tax";

type Params = { id?: string; dishId?: string };

function lookUp(
  get: Getter,
  { id, dishId }: Params,
): ComponentProps<typeof IngredientEditor> | undefined {
  const rows = get(ingredientsAtom);
  const row = id ? rows.find((stored) => stored.id === id) : undefined;
  const dish = get(dishByIdAtom).get(row?.dishId ?? dishId ?? "");
  if (!dish) return undefined;

  const buyerId = (row ?? rows.at(-1))?.buyerId;
  const buyer = get(rosterAtom).find((participant) => participant.id === buyerId)?.name ?? "";
  if (row) return { dish, row, initialValues: valuesOf(row, buyer) };
  const line = { dishId: dish.id, buyer };
  return {
    dish,
    initialValues: blankValues({ ...line, rowId: newId(), tax: get(usualTaxAtom)(line) }),
  };
}

export function IngredientEditScreen(): ReactNode {
  const { id, dishId } = useLocalSearchParams<Params>();
  return <IngredientLookUp key={id ?? dishId} id={id} dishId={dishId} />;
}

/** Looks once, so that nothing that happens to the store takes a half-typed form away. */
function IngredientLookUp(params: Params): ReactNode {
  const store = useStore();
  const [found] = useState(() => lookUp(store.get, params));
  if (found) return <IngredientEditor {...found} />;
  return <MissingRecord title={params.id ? t`This ingredient is gone` : t`This dish is gone`} />;
}
