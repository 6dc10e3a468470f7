import type { Calculation, Transfer, UnsavedCalculation } from "../model";
import { type Household, householdsOf } from "../settlement/explain";
import { type Bill, isAsSaved } from "./bill";
import { stillOwed } from "./still-owed";

/** What the Result, its image and its text say: one version of a bill, with what has been paid. */
export type Result = {
  calculation: UnsavedCalculation & Partial<Pick<Calculation, "createdAt">>;
  payments: readonly Transfer[];
  owed: readonly Transfer[];
  /** The versions before this one, oldest first. */
  earlier: readonly Calculation[];
  replacedBy?: Calculation;
};

/** An earlier version stays as it was saved. Only the standing one follows the payments. */
export function savedResult(bill: Bill, calculation: Calculation = bill.standing): Result {
  const index = bill.versions.indexOf(calculation);
  const replacedBy = bill.versions[index + 1];
  const payments = replacedBy ? (calculation.payments ?? []) : bill.payments;
  const owed = stillOwed(calculation, payments);
  return { calculation, payments, owed, earlier: bill.versions.slice(0, index), replacedBy };
}

/** What saving would give, for a new bill or a correction of this one. */
export function unsavedResult(calculation: UnsavedCalculation, bill?: Bill): Result {
  if (bill && isAsSaved(calculation, bill)) return savedResult(bill);
  const { payments = [], transfers } = calculation;
  return { calculation, payments, owed: transfers, earlier: bill?.versions ?? [] };
}

export function sumOfTransfers(transfers: readonly Transfer[]): number {
  return transfers.reduce((sum, { amountYen }) => sum + amountYen, 0);
}

/** A household's money in and out: what is still to come, and what has changed hands. */
export type Account = Household &
  Record<"toPayYen" | "toReceiveYen" | "hasPaidYen" | "hasReceivedYen", number>;

export function accountsOf({ calculation, owed, payments }: Result): Account[] {
  return householdsOf(calculation.lines).map((household) => {
    const ids = new Set([household.head, ...household.others].map((line) => line.participantId));
    const leaves = ({ fromId, toId }: Transfer): boolean => ids.has(fromId) && !ids.has(toId);
    const arrives = ({ fromId, toId }: Transfer): boolean => ids.has(toId) && !ids.has(fromId);
    return {
      ...household,
      toPayYen: sumOfTransfers(owed.filter(leaves)),
      toReceiveYen: sumOfTransfers(owed.filter(arrives)),
      hasPaidYen: sumOfTransfers(payments.filter(leaves)),
      hasReceivedYen: sumOfTransfers(payments.filter(arrives)),
    };
  });
}

export type Outcome =
  | "transfers"
  | "paid-up"
  | "nothing-to-settle"
  | "one-person"
  | "one-household"
  | "even"
  | "rounded-away";

export function outcomeOf({ calculation, owed, payments }: Result): Outcome {
  if (owed.length > 0) return "transfers";
  if (calculation.totalYen === 0) return "nothing-to-settle";
  if (payments.length > 0) return "paid-up";
  if (calculation.lines.length === 1) return "one-person";
  const households = householdsOf(calculation.lines);
  if (households.length === 1) return "one-household";
  return households.every(({ shiftYen }) => shiftYen === 0) ? "even" : "rounded-away";
}
