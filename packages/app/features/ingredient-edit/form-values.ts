import {
  formatQuantity,
  type Ingredient,
  parseAmounts,
  portionOf,
  purchaseIdOf,
  type TaxPercent,
} from "@splitter/core";

/** The form as typed. */
export type FormValues = {
  /** Fixed until the form is cleared, so that a retry or a second tap writes the same row. */
  rowId: string;
  dishId: string;
  /** Blank until a leftover is picked, or the row is made a purchase of its own. */
  purchaseId: string;
  buyer: string;
  name: string;
  price: string;
  /** Null while its field is hidden. */
  percentOff: string | null;
  tax: TaxChoice;
  bought: string;
  used: string;
  /** The part that a chip chose. The amount used follows the amount bought until it is typed over. */
  portion: number | null;
  unit: string;
};

/** 0 means that the price includes tax. */
export type TaxChoice = TaxPercent | 0;

export const TEXT_FIELDS = [
  "name",
  "price",
  "percentOff",
  "bought",
  "used",
  "unit",
  "buyer",
] as const;
export type TextFieldName = (typeof TEXT_FIELDS)[number];

export function blankValues(
  kept: Pick<FormValues, "rowId" | "dishId" | "buyer" | "tax">,
): FormValues {
  const texts = { purchaseId: "", name: "", price: "", bought: "", used: "", unit: "" };
  return { ...texts, ...kept, percentOff: null, portion: null };
}

export function valuesOf(row: Ingredient, buyer: string): FormValues {
  return {
    ...blankValues({ rowId: row.id, dishId: row.dishId, buyer, tax: 0 }),
    purchaseId: purchaseIdOf(row),
    name: row.name,
    price: String(row.priceYen),
    bought: formatQuantity(row.purchasedQty),
    used: row.usedQty === row.purchasedQty ? "" : formatQuantity(row.usedQty),
    unit: row.unit,
  };
}

/** The text for the amount used, where a chip decides it. */
export function usedFromPortion(values: FormValues): string | undefined {
  if (values.portion === null) return undefined;
  const { bought } = parseAmounts(values);
  return bought.ok ? formatQuantity(portionOf(bought.value, values.portion)) : undefined;
}
