// What saving the ingredient form would write, or has to ask first. The preview shows this too.
import { groupBy } from "../group-by";
import type { Ingredient } from "../model";
import { foldFoodName } from "../parsing/names";
import { parsePrice } from "../parsing/price";
import { convert } from "../parsing/units";
import { rescale, usedCostYen } from "../used-cost";
import { type PurchaseBook, receiptOf, sumOfPrices } from "./book";
import { unmatched } from "./match";
import {
  inPurchase,
  isSameRow,
  type Purchase,
  priceTextOf,
  purchaseIdOf,
  quantityLeft,
  shareOut,
  unmatchedYenOf,
} from "./purchase";
import { asAnotherPack, readForm, type TypedRow } from "./read-form";
import type { RowForm } from "./row-form";

export type CostChange = { dishId: string; beforeYen: number; afterYen: number };

export type RowSave = {
  /** The form's own row. */
  row: Ingredient;
  /** What it does to other rows. */
  changes: CostChange[];
} & ({ writes: Ingredient[]; question?: undefined } | { question: RowQuestion });

/** Each answer holds the save that follows from it. */
export type RowQuestion =
  | { kind: "alike"; purchase: Purchase; samePurchase: RowSave; anotherPack: RowSave }
  | { kind: "resized"; keepPart: RowSave; keepAmount: RowSave; others: ResizedRow[] }
  | { kind: "overused"; share: RowSave; anotherPack: RowSave; shared: Ingredient[] }
  | { kind: "matched"; undoMatch: RowSave };

export type ResizedRow = Record<"byPart" | "byAmount", Ingredient>;

export type SavePlan = Omit<TypedRow, "row"> & {
  /** Present once the figures can be read, even without a name or a buyer. */
  save?: RowSave;
};

/** By dish: what these stored rows cost now, and would cost as given. */
export function costChanges(rows: readonly Ingredient[], book: PurchaseBook): CostChange[] {
  const storedOf = (row: Ingredient): Ingredient => book.findRow(row.id) ?? row;
  const changed = rows.filter((row) => usedCostYen([row]) !== usedCostYen([storedOf(row)]));
  return [...groupBy(changed, ({ dishId }) => dishId)].map(([dishId, after]) => ({
    dishId,
    beforeYen: usedCostYen(after.map(storedOf)),
    afterYen: usedCostYen(after),
  }));
}

/** A typed amount that no longer says what the row uses is dropped. */
function using(row: Ingredient, usedQty: number): Ingredient {
  return { ...row, usedQty, usedText: undefined };
}

/** The last step, for rows that fit their purchase. */
function write([row, ...others]: Purchase, book: PurchaseBook): RowSave {
  const stored = book.findRow(row.id);
  const rows = new Map(
    [...(stored?.matchId ? book.rowsOfMatch(stored.matchId) : []), row, ...others].map((each) => [
      each.id,
      each,
    ]),
  );
  // A match holds only while all its lines are as they were.
  const breaksMatch =
    stored?.matchId !== undefined &&
    ![...rows.values()].some(
      (each) => each.matchId === stored.matchId && purchaseIdOf(each) === purchaseIdOf(stored),
    );
  const after = [...rows.values()].map((each) =>
    breaksMatch && each.matchId === stored.matchId ? unmatched(each) : each,
  );
  const writes = after.filter((each) => {
    const before = book.findRow(each.id);
    return !before || !isSameRow(each, before);
  });
  const shown = {
    row: after.find(({ id }) => id === row.id) ?? row,
    changes: costChanges(
      writes.filter(({ id }) => id !== row.id),
      book,
    ),
  };
  const save = { ...shown, writes };
  return breaksMatch ? { ...shown, question: { kind: "matched", undoMatch: save } } : save;
}

function sharedOut(rows: Purchase): Purchase {
  return shareOut(rows).map((row, place) =>
    row.usedQty === rows[place]?.usedQty ? row : using(row, row.usedQty),
  ) as [Ingredient];
}

/** A purchase is never charged for more than it cost, so an overuse has to be explained. */
function fit(rows: Purchase, { spareId }: RowForm, book: PurchaseBook): RowSave {
  const [row] = rows;
  if (quantityLeft(row.purchasedQty, rows) >= 0) return write(rows, book);
  const shared = sharedOut(rows);
  const anotherPack = write([asAnotherPack(row, spareId, book)], book);
  return {
    row,
    changes: [],
    question: { kind: "overused", shared: [...shared], share: write(shared, book), anotherPack },
  };
}

/** When a bag proves to be another size, only the organiser knows what the other dishes had of it. */
function saveShared(
  row: Ingredient,
  stored: readonly Ingredient[],
  form: RowForm,
  book: PurchaseBook,
): RowSave {
  const others = stored.map((other): ResizedRow => {
    const { usedQty, purchasedQty, unit, boughtText } = other;
    const updated = inPurchase(other, row);
    if (purchasedQty === row.purchasedQty && unit === row.unit && boughtText === row.boughtText)
      return { byPart: updated, byAmount: updated };
    return {
      byPart: using(updated, rescale(usedQty, purchasedQty, row.purchasedQty)),
      byAmount: using(updated, convert(usedQty, unit, row.unit) ?? usedQty),
    };
  });
  const keepPart = fit([row, ...others.map(({ byPart }) => byPart)], form, book);
  if (others.every(({ byPart, byAmount }) => byPart.usedQty === byAmount.usedQty)) return keepPart;
  const keepAmount = fit([row, ...others.map(({ byAmount }) => byAmount)], form, book);
  return { row, changes: [], question: { kind: "resized", others, keepPart, keepAmount } };
}

function printedYenOf(row: Ingredient): number | undefined {
  const yen = parsePrice(priceTextOf(row));
  return yen.ok ? yen.value : undefined;
}

/** Purchases in other dishes of those days with this row's name, buyer and typed price. */
function purchasesLike(row: Ingredient, book: PurchaseBook): Purchase[] {
  const name = foldFoodName(row.name);
  return book.purchasesAround(book.dateOf(row.dishId)).filter((purchase) => {
    const [first] = purchase;
    return (
      first.buyerId === row.buyerId &&
      foldFoodName(first.name) === name &&
      (printedYenOf(first) === printedYenOf(row) ||
        unmatchedYenOf(first) === unmatchedYenOf(row)) &&
      purchase.every(({ id, dishId }) => dishId !== row.dishId && id !== row.id)
    );
  });
}

function saveAlone(row: Ingredient, form: RowForm, book: PurchaseBook): RowSave {
  const anotherPack = write([row], book);
  const stored = book.findRow(row.id);
  // A stored row that was like a purchase before has been told apart from it.
  const known = stored ? purchasesLike(stored, book).map(([{ id }]) => id) : [];
  const alike = purchasesLike(row, book).filter(([{ id }]) => !known.includes(id));
  const purchase = alike.find((rows) => quantityLeft(rows[0].purchasedQty, rows) > 0) ?? alike[0];
  if (!purchase || form.isSeparate) return anotherPack;

  const [first] = purchase;
  const usedQty = rescale(row.usedQty, row.purchasedQty, first.purchasedQty);
  const joined = inPurchase({ ...using(row, usedQty), purchaseId: purchaseIdOf(first) }, first);
  const samePurchase = write(sharedOut([joined, ...purchase]), book);
  return { row, changes: [], question: { kind: "alike", purchase, samePurchase, anotherPack } };
}

export function planSave(form: RowForm, book: PurchaseBook): SavePlan {
  const { row, ...plan } = readForm(form, book);
  if (!row) return plan;
  const stored = book.findRow(row.id);
  if (stored && isSameRow(row, stored)) return { ...plan, save: { row, changes: [], writes: [] } };
  const others = book.rowsOfPurchase(purchaseIdOf(row)).filter(({ id }) => id !== row.id);
  const save = others.length > 0 ? saveShared(row, others, form, book) : saveAlone(row, form, book);
  return { ...plan, save };
}

/** What the form's buyer bought that day, with this row as it is typed. */
export function receiptTotalWith(
  form: RowForm,
  { priceYen }: SavePlan,
  book: PurchaseBook,
): number {
  const date = book.dateOf(form.dishId);
  const stored = form.isSeparate ? undefined : book.findRow(form.rowId);
  const [first] = stored ? book.rowsOfPurchase(purchaseIdOf(stored)) : [];
  const others = receiptOf(book, book.findBuyer(form.buyer)?.id, date).filter(
    ([row]) => row !== first,
  );
  const isOfThatDay = !first || first === stored || book.dateOf(first.dishId) === date;
  return sumOfPrices(others) + (isOfThatDay ? (priceYen ?? 0) : 0);
}
