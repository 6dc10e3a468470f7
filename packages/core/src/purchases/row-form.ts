// The ingredient form's state, and what each event does to it. plan-save.ts has what Save does.
import { formatQuantity } from "../format";
import type { Ingredient, TaxPercent } from "../model";
import { parseAmounts } from "../parsing/amounts";
import { portionOf } from "../used-cost";
import { type PurchaseBook, receiptOf } from "./book";
import { priceTextOf, purchaseIdOf, quantityLeft } from "./purchase";

/** In the form's order. */
export const ROW_FIELDS = [
  "buyer",
  "name",
  "price",
  "percentOff",
  "bought",
  "used",
  "unit",
] as const;
export type RowField = (typeof ROW_FIELDS)[number];

/** 0 means that the price includes tax. */
export type TaxChoice = TaxPercent | 0;

/** Fixed until the next row, so that a retry or a second tap writes the same one. */
export type RowIds = {
  rowId: string;
  /** For its purchase, if it leaves one that it shares. */
  spareId: string;
};

export type RowForm = RowIds &
  Record<RowField, string> & {
    dishId: string;
    tax: TaxChoice;
    isTaxTapped: boolean;
    showsPercentOff: boolean;
    /** The part that a chip chose. The amount used follows the amount bought until it is typed over. */
    portion?: number;
    /** The fields that a suggestion filled, and that the next one may fill afresh. */
    suggested: readonly RowField[];
    /** While one is picked it takes the place of every field, and what was typed waits beneath. */
    leftover?: { purchaseId: string; used: string };
    isSeparate: boolean;
  };

export type RowEvent =
  | { kind: "type"; field: RowField; text: string }
  | { kind: "choose-dish"; dishId: string }
  | { kind: "choose-tax"; tax: TaxChoice }
  | { kind: "choose-portion"; portion?: number }
  | { kind: "pick-suggestion" | "pick-leftover"; row: Ingredient }
  | { kind: "toggle-percent-off" | "drop-leftover" | "separate" }
  | ({ kind: "next-row" } & RowIds);

function blankForm(kept: RowIds & Pick<RowForm, "dishId" | "buyer" | "tax">): RowForm {
  const texts = { name: "", price: "", percentOff: "", bought: "", used: "", unit: "" };
  return {
    ...texts,
    ...kept,
    isTaxTapped: false,
    showsPercentOff: false,
    suggested: [],
    isSeparate: false,
  };
}

/** The tax of the buyer's last typed row of the day. A pack that was split off was not typed. */
function usualTax(buyer: string, dishId: string, book: PurchaseBook): TaxChoice {
  const lines = receiptOf(book, book.findBuyer(buyer)?.id, book.dateOf(dishId)).map(([row]) => row);
  return (lines.findLast(({ purchaseId }) => !purchaseId) ?? lines.at(-1))?.taxPercent ?? 0;
}

export function openNewRow(
  ids: RowIds,
  dishId: string,
  buyer: string,
  book: PurchaseBook,
): RowForm {
  return blankForm({ ...ids, dishId, buyer, tax: usualTax(buyer, dishId, book) });
}

/** A row's fields as they were typed. */
export function textsOf(row: Ingredient): Record<Exclude<RowField, "buyer">, string> {
  const { name, unit, purchasedQty, usedQty } = row;
  return {
    name,
    price: priceTextOf(row),
    percentOff: row.percentOffText ?? "",
    bought:
      row.boughtText ?? (purchasedQty === 1 && unit === "" ? "" : formatQuantity(purchasedQty)),
    used: row.usedText ?? (usedQty === purchasedQty ? "" : formatQuantity(usedQty)),
    unit,
  };
}

export function openStoredRow(row: Ingredient, buyer: string, spareId: string): RowForm {
  return {
    ...blankForm({ rowId: row.id, spareId, dishId: row.dishId, buyer, tax: row.taxPercent ?? 0 }),
    ...textsOf(row),
    showsPercentOff: row.percentOffText !== undefined,
  };
}

/** What a field shows. Beside a picked leftover, only the amount used has one. */
export function textOf(form: RowForm, field: RowField): string {
  if (!form.leftover) return form[field];
  return field === "used" ? form.leftover.used : "";
}

/** Whether leaving would lose anything. A change that was undone does not count. */
export function hasChanges(form: RowForm, opened: RowForm): boolean {
  const fields = [...ROW_FIELDS, "tax", "leftover", "isSeparate"] as const;
  const isMoved = form.dishId !== opened.dishId && opened.name !== "";
  return isMoved || fields.some((field) => form[field] !== opened[field]);
}

function type(form: RowForm, field: RowField, text: string, book: PurchaseBook): RowForm {
  const { leftover } = form;
  if (leftover) return field === "used" ? { ...form, leftover: { ...leftover, used: text } } : form;
  const isTaxOpen = form.price.trim() === "" && !form.isTaxTapped;
  return {
    ...form,
    [field]: text,
    suggested: form.suggested.filter((other) => other !== field),
    ...(field === "used" && { portion: undefined }),
    ...(field === "buyer" && isTaxOpen && { tax: usualTax(text, form.dishId, book) }),
  };
}

/** Fills only what was not typed. Amounts come only as a set, and a price only with its own tax. */
function suggest(form: RowForm, row: Ingredient): RowForm {
  const next = { ...form, name: row.name };
  for (const field of form.suggested) next[field] = "";
  const { bought, unit } = parseAmounts(next);
  const isSameSize =
    (next.bought === "" || (bought.ok && bought.value === row.purchasedQty)) &&
    (unit === "" || unit === row.unit);
  const isSameTax = (row.taxPercent ?? 0) === form.tax;

  const suggested = (["price", "bought", "used", "unit"] as const).filter(
    (field) => next[field] === "" && (field === "price" ? isSameTax : isSameSize),
  );
  for (const field of suggested) next[field] = textsOf(row)[field];
  return { ...next, suggested };
}

function pickLeftover(form: RowForm, row: Ingredient, book: PurchaseBook): RowForm {
  const purchaseId = purchaseIdOf(row);
  const left = quantityLeft(row.purchasedQty, book.rowsOfPurchase(purchaseId));
  return { ...form, leftover: { purchaseId, used: left > 0 ? formatQuantity(left) : "" } };
}

function apply(form: RowForm, event: RowEvent, book: PurchaseBook): RowForm {
  switch (event.kind) {
    case "type":
      return type(form, event.field, event.text, book);
    case "choose-dish":
      return { ...form, dishId: event.dishId };
    case "choose-tax":
      return { ...form, tax: event.tax, isTaxTapped: true };
    case "choose-portion":
      return { ...type(form, "used", "", book), portion: event.portion };
    case "toggle-percent-off":
      return { ...form, showsPercentOff: !form.showsPercentOff, percentOff: "" };
    case "pick-suggestion":
    case "pick-leftover":
      if (book.findRow(form.rowId)) return { ...form, name: event.row.name };
      return event.kind === "pick-leftover"
        ? pickLeftover(form, event.row, book)
        : suggest(form, event.row);
    case "drop-leftover":
      return { ...form, leftover: undefined };
    case "separate":
      return { ...form, isSeparate: true };
    case "next-row": {
      const { dishId, buyer, tax } = form;
      return blankForm({ rowId: event.rowId, spareId: event.spareId, dishId, buyer, tax });
    }
  }
}

export function nextForm(form: RowForm, event: RowEvent, book: PurchaseBook): RowForm {
  const next = apply(form, event, book);
  if (next.portion === undefined) return next;
  const { bought } = parseAmounts({ ...next, used: "" });
  return bought.ok
    ? { ...next, used: formatQuantity(portionOf(bought.value, next.portion)) }
    : next;
}
