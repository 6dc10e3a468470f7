import type { IngredientEntry } from "@splitter/app/atoms/ingredients";
import { fieldReader } from "@splitter/app/components/parsed-field";
import * as z from "zod/mini";
import { type FormSurroundings, type FormValues, readForm } from "./form-values";

export type FormOutput = Omit<IngredientEntry, "id">;

export function ingredientFormSchema(
  surroundings: FormSurroundings,
): z.ZodMiniType<FormOutput, FormValues> {
  return z.transform((values: FormValues, context) => {
    const read = fieldReader(context);
    const reading = readForm(values, surroundings);
    const isBuyerTyped = surroundings.roster.length === 0 || values.newBuyer.trim() !== "";
    return {
      dishId: values.dishId,
      name: read("name", reading.name),
      priceYen: read("price", reading.price),
      purchasedQty: read("bought", reading.bought),
      usedQty: read("used", reading.used),
      unit: read("unit", reading.unit),
      buyerName: read(isBuyerTyped ? "newBuyer" : "buyerId", reading.buyer),
    };
  });
}
