import { foldName } from "@splitter/core";
import { type Atom, atom, type PrimitiveAtom } from "jotai";
import type { FormValues, TaxChoice } from "./form-values";
import { purchaseBookAtom } from "./purchase-book";
import { receiptOf } from "./read-form";

/** By the buyer's folded name. It describes the receipt in hand, so it is not stored. */
export const chosenTaxAtom: PrimitiveAtom<ReadonlyMap<string, TaxChoice>> = atom<
  ReadonlyMap<string, TaxChoice>
>(new Map());

/** The tax that a buyer's next line starts with: as last chosen, or as on the day's last line. */
export const usualTaxAtom: Atom<(line: Pick<FormValues, "buyer" | "dishId">) => TaxChoice> = atom(
  (get) => {
    const chosen = get(chosenTaxAtom);
    const book = get(purchaseBookAtom);
    return (line) =>
      chosen.get(foldName(line.buyer)) ?? receiptOf(line, book).at(-1)?.taxPercent ?? 0;
  },
);
