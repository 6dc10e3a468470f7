import type { IngredientEntry } from "@splitter/app/atoms/ingredients";
import { fieldReader } from "@splitter/app/forms/field-reader";
import { parsePrice, parseUnit } from "@splitter/core";
import * as z from "zod/mini";
import type { FormValues } from "./form-values";
import type { Reading } from "./read-form";

export function ingredientFormSchema(
  readValues: (values: FormValues) => Reading,
): z.ZodMiniType<IngredientEntry, FormValues> {
  return z.transform((values: FormValues, context) => {
    const read = fieldReader(context);
    const { price, purchaseId, ...reading } = readValues(values);
    const isPercentAtFault =
      !price.ok && price.reason === "not-a-percent" && parsePrice(values.price).ok;
    const { priceYen, preTaxYen, taxPercent } = read(
      isPercentAtFault ? "percentOff" : "price",
      price,
    );
    return {
      id: values.rowId,
      dishId: values.dishId,
      name: read("name", reading.name),
      priceYen,
      purchasedQty: read("bought", reading.bought),
      usedQty: read("used", reading.used),
      unit: read("unit", parseUnit(reading.unit)),
      buyerName: read("buyer", reading.buyer),
      ...(purchaseId !== values.rowId && { purchaseId }),
      ...(taxPercent && { preTaxYen, taxPercent }),
    };
  });
}
