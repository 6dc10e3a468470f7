import type { IngredientEntry } from "@splitter/app/atoms/ingredients";
import { fieldReader } from "@splitter/app/forms/field-reader";
import * as z from "zod/mini";
import { type FormSurroundings, type FormValues, isBuyerTyped, readForm } from "./form-values";

export type FormOutput = Omit<IngredientEntry, "id">;

export function ingredientFormSchema(
  surroundings: FormSurroundings,
): z.ZodMiniType<FormOutput, FormValues> {
  return z.transform((values: FormValues, context) => {
    const read = fieldReader(context);
    const reading = readForm(values, surroundings);
    const buyerField =
      surroundings.roster.length === 0 || isBuyerTyped(values) ? "newBuyer" : "buyerId";
    return {
      dishId: values.dishId,
      name: read("name", reading.name),
      priceYen: read("price", reading.price),
      purchasedQty: read("bought", reading.bought),
      usedQty: read("used", reading.used),
      unit: read("unit", reading.unit),
      buyerName: read(buyerField, reading.buyer),
    };
  });
}
