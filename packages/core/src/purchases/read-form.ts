// From the form's texts to the one row that they describe.
import { type Ingredient, MAX_PRICE_YEN } from "../model";
import { type Amounts, parseAmounts } from "../parsing/amounts";
import { foldName, parseFoodName, parseParticipantName, parseUnit } from "../parsing/names";
import { accept, type InputProblem, type Parsed, refuse } from "../parsing/parsed";
import { applyPercentOff, parsePrice } from "../parsing/price";
import { type PurchaseBook, receiptOf } from "./book";
import { inPurchase, netYenOf, purchaseIdOf } from "./purchase";
import { type RowField, type RowForm, type TaxChoice, textsOf } from "./row-form";
import { priceWithTax } from "./tax";

type RowProblems = Partial<Record<RowField, InputProblem>>;

export type TypedRow = {
  /** Nothing may be written while there are any. */
  problems: RowProblems;
  amounts: Amounts;
  /** With its discount and tax, once the price can be read. */
  priceYen?: number;
  /** Present once the figures can be read. Its buyer's id is "" for someone new. */
  row?: Ingredient;
};

type Line = Pick<Ingredient, "id" | "purchaseId" | "dishId" | "buyerId">;
type Price = Pick<Ingredient, "priceYen" | "preTaxYen" | "taxPercent" | "matchId" | "unmatchedYen">;

/** What the till charged for this as the next line of its receipt. */
function priceAsNextLine(line: Line, netYen: number, tax: TaxChoice, book: PurchaseBook): Price {
  const noMatch = { matchId: undefined, unmatchedYen: undefined };
  if (tax === 0) return { priceYen: netYen, ...noMatch };
  const otherLines = receiptOf(book, line.buyerId, book.dateOf(line.dishId))
    .map(([first]) => first)
    .filter((first) => purchaseIdOf(first) !== purchaseIdOf(line));
  const priceYen = priceWithTax(netYen, tax, otherLines);
  return { priceYen, preTaxYen: netYen, taxPercent: tax, ...noMatch };
}

/** The row as a purchase of its own, which is one more line on the receipt. */
export function asAnotherPack(row: Ingredient, purchaseId: string, book: PurchaseBook): Ingredient {
  const pack = { ...row, purchaseId };
  return { ...pack, ...priceAsNextLine(pack, netYenOf(row), row.taxPercent ?? 0, book) };
}

function problemsIn(fields: Partial<Record<RowField, Parsed<unknown>>>): RowProblems {
  return Object.fromEntries(Object.entries(fields).filter(([, parsed]) => !parsed.ok));
}

/** Keeps only the texts that the row's figures would not give back. */
function withTexts(
  row: Ingredient,
  typed: Partial<Record<"price" | "percentOff" | "bought" | "used", string>>,
): Ingredient {
  const plain = textsOf(row);
  const kept = (["price", "percentOff", "bought", "used"] as const).flatMap((field) => {
    const text = typed[field]?.trim() ?? plain[field];
    return text === plain[field] ? [] : [[`${field}Text`, text]];
  });
  return { ...row, ...Object.fromEntries(kept) };
}

function readLeftover(
  { rowId: id, dishId }: RowForm,
  { purchaseId, used }: NonNullable<RowForm["leftover"]>,
  book: PurchaseBook,
): TypedRow {
  const [source] = book.rowsOfPurchase(purchaseId);
  const amounts = parseAmounts({ bought: "", unit: "", ...(source && textsOf(source)), used });
  if (!source) return { amounts, problems: { used: { reason: "purchase-gone" } } };
  if (!amounts.used.ok) return { amounts, problems: { used: amounts.used } };
  const row = inPurchase({ id, dishId, purchaseId, usedQty: amounts.used.value }, source);
  return { amounts, problems: {}, row: withTexts(row, { used }) };
}

function readBuyer(text: string, book: PurchaseBook): Parsed<string> {
  if (foldName(text) === "") return refuse("buyer-missing");
  return book.findBuyer(text) ? accept(text) : parseParticipantName(text);
}

function readPrice(form: RowForm, line: Line, netYen: number, book: PurchaseBook): Parsed<Price> {
  const stored = book.findRow(form.rowId);
  // An unchanged line keeps its part in its receipt's tax, and in a match.
  if (
    stored?.buyerId === line.buyerId &&
    stored.purchaseId === line.purchaseId &&
    netYenOf(stored) === netYen &&
    (stored.taxPercent ?? 0) === form.tax
  ) {
    const { priceYen, preTaxYen, taxPercent, matchId, unmatchedYen } = stored;
    return accept({ priceYen, preTaxYen, taxPercent, matchId, unmatchedYen });
  }
  const price = priceAsNextLine(line, netYen, form.tax, book);
  return price.priceYen > MAX_PRICE_YEN ? refuse("taxed-price-too-high") : accept(price);
}

export function readForm(form: RowForm, book: PurchaseBook): TypedRow {
  if (form.leftover) return readLeftover(form, form.leftover, book);
  const line = {
    id: form.rowId,
    dishId: form.dishId,
    buyerId: book.findBuyer(form.buyer)?.id ?? "",
    purchaseId: form.isSeparate ? form.spareId : book.findRow(form.rowId)?.purchaseId,
  };
  const discountText = form.showsPercentOff ? form.percentOff.trim() : "";
  const printed = parsePrice(form.price);
  const percentOff = applyPercentOff(printed.ok ? printed.value : 0, discountText || "0");
  const net = printed.ok ? percentOff : printed;
  const price = net.ok ? readPrice(form, line, net.value, book) : net;
  const name = parseFoodName(form.name);
  const amounts = parseAmounts(form);
  const { bought, used, unit } = amounts;
  const problems = problemsIn({
    buyer: readBuyer(form.buyer, book),
    name,
    price: percentOff.ok ? price : printed,
    percentOff,
    bought,
    used,
    unit: parseUnit(unit),
  });
  const priceYen = price.ok ? price.value.priceYen : undefined;
  if (!price.ok || !bought.ok || !used.ok) return { problems, amounts, priceYen };

  const row = {
    ...line,
    name: name.ok ? name.value : "",
    purchasedQty: bought.value,
    usedQty: used.value,
    unit,
    ...price.value,
    updatedAt: "",
  };
  return {
    problems,
    amounts,
    priceYen,
    row: withTexts(row, { ...form, percentOff: discountText }),
  };
}
