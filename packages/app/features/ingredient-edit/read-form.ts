import {
  type Amounts,
  accept,
  applyPercentOff,
  findByName,
  foldName,
  type Ingredient,
  looksAlike,
  MAX_PRICE_YEN,
  type Parsed,
  parseAmounts,
  parseFoodName,
  parseParticipantName,
  parsePrice,
  priceWithTax,
  purchaseIdOf,
  quantityLeft,
  refuse,
  usesAfterResize,
} from "@splitter/core";
import type { FormValues } from "./form-values";
import type { Purchase, PurchaseBook } from "./purchase-book";

type Price = Pick<Ingredient, "priceYen" | "preTaxYen" | "taxPercent">;

export type Reading = Amounts & {
  name: Parsed<string>;
  buyer: Parsed<string>;
  price: Parsed<Price>;
  purchaseId: string;
  /** The other rows that draw on the same purchase, in this row's unit. */
  others: readonly Ingredient[];
  /** The buyer's other purchases of the day, one row for each. */
  receipt: readonly Ingredient[];
  isFromOtherDay: boolean;
};

type InDish = Pick<Ingredient, "dishId">;

function isSameDay(a: InDish, b: InDish, { dishById }: PurchaseBook): boolean {
  return dishById.get(a.dishId)?.date === dishById.get(b.dishId)?.date;
}

/** A purchase is on the receipt of the day that it was first used on. */
export function receiptOf(line: InDish & { buyer: string }, book: PurchaseBook): Ingredient[] {
  const buyerId = findByName(book.roster, line.buyer)?.id;
  return book
    .purchasesAround(line.dishId)
    .map(([first]) => first)
    .filter((row) => row.buyerId === buyerId && isSameDay(row, line, book));
}

function readPrice(
  { price, percentOff, tax }: FormValues,
  receipt: readonly Ingredient[],
): Parsed<Price> {
  const full = parsePrice(price);
  const yen = full.ok && percentOff?.trim() ? applyPercentOff(full.value, percentOff) : full;
  if (!yen.ok) return yen;
  if (tax === 0) return accept({ priceYen: yen.value });
  const priceYen = priceWithTax(yen.value, tax, receipt);
  if (priceYen > MAX_PRICE_YEN) return refuse("taxed-price-too-high");
  return accept({ priceYen, preTaxYen: yen.value, taxPercent: tax });
}

/** Tax may have put the stored line a yen from where it would put this one. */
export function isSamePrice(typed: Price, stored: Price): boolean {
  if (!typed.taxPercent || !stored.taxPercent) return typed.priceYen === stored.priceYen;
  return typed.taxPercent === stored.taxPercent && typed.preTaxYen === stored.preTaxYen;
}

/** A row that is typed out in full joins a purchase of its day that is alike and has enough left. */
function findAlike(
  values: FormValues,
  { bought, used }: Amounts,
  book: PurchaseBook,
): Purchase | undefined {
  const price = readPrice(values, []);
  const buyerId = findByName(book.roster, values.buyer)?.id;
  if (!price.ok || !bought.ok || !used.ok || !buyerId) return undefined;
  const isAlike = (row: Ingredient): boolean =>
    isSamePrice(price.value, row) &&
    looksAlike(row, { ...row, name: values.name, buyerId, purchasedQty: bought.value });

  // A row that has a purchase keeps it, unless it stands alone and has just been corrected.
  if (values.purchaseId !== "") {
    const [own, ...more] = book.rowsOfPurchase(values.purchaseId);
    if (own?.id !== values.rowId || own.purchaseId || more.length > 0 || isAlike(own))
      return undefined;
  }

  return book
    .purchasesAround(values.dishId)
    .find(
      (purchase) =>
        isAlike(purchase[0]) &&
        purchase.some((row) => isSameDay(row, values, book)) &&
        quantityLeft(bought.value, [...purchase, { usedQty: used.value }]) >= 0,
    );
}

function readBuyer(text: string, { roster }: PurchaseBook): Parsed<string> {
  if (foldName(text) === "") return refuse("buyer-missing");
  const known = findByName(roster, text);
  return known ? accept(known.name) : parseParticipantName(text);
}

/** What the form means. Both the live preview and Save go by this. */
export function readForm(values: FormValues, book: PurchaseBook): Reading {
  const amounts = parseAmounts(values);
  const alike = findAlike(values, amounts, book);
  const purchaseId = alike ? purchaseIdOf(alike[0]) : values.purchaseId;
  const purchase = alike ?? (purchaseId === "" ? [] : book.rowsOfPurchase(purchaseId));
  const unit = amounts.unit || (alike?.[0].unit ?? "");
  const receipt = receiptOf(values, book).filter((row) => purchaseIdOf(row) !== purchaseId);

  // An unchanged price keeps its part in its receipt's tax.
  const [stored] = purchase;
  const typed = readPrice(values, receipt);
  const price = typed.ok && stored && isSamePrice(typed.value, stored) ? accept(stored) : typed;

  const others = purchase.filter(({ id }) => id !== values.rowId);
  return {
    ...amounts,
    unit,
    name: parseFoodName(values.name),
    buyer: readBuyer(values.buyer, book),
    price,
    purchaseId: purchaseId || values.rowId,
    others: amounts.bought.ok
      ? usesAfterResize(others, { purchasedQty: amounts.bought.value, unit })
      : others,
    receipt,
    isFromOtherDay:
      stored !== undefined && stored.id !== values.rowId && !isSameDay(stored, values, book),
  };
}
