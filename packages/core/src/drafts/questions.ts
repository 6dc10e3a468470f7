// What the app cannot know about a draft, and so has to ask.
import type { Bill, BillsOfDish } from "../bills/bill";
import type { Calculation, Dish, Draft, UnsavedCalculation } from "../model";
import type { DraftData, ListedParticipant } from "./listed";

/** The other bill that holds a dish, unless the organiser has said that this one charges it too. */
export function findOtherBill(
  dishId: string,
  { chargedAgainIds }: Pick<Draft, "chargedAgainIds">,
  correctedId: string | undefined,
  billsOfDish: BillsOfDish,
): Bill | undefined {
  const bills = billsOfDish(dishId);
  const isAgreed = bills.some(({ id }) => id === correctedId) || chargedAgainIds.includes(dishId);
  return isAgreed ? undefined : bills.at(-1);
}

/** What gives a draft its days: the ticked dishes, and those of the bill that it corrects. */
export function datedDishesOf({ dishes, bill }: DraftData): Pick<Dish, "date">[] {
  return [...dishes, ...(bill?.standing.dishes ?? [])];
}

/** Those of the dishes being ticked that add a day to a draft that has one already. */
export function dishesOfFurtherDays(ticking: readonly Dish[], data: DraftData): Dish[] {
  const { bill } = data;
  const dates = new Set(datedDishesOf(data).map(({ date }) => date));
  if (dates.size === 0) return [];
  return ticking.filter(({ id, date }) => !dates.has(date) && !bill?.standing.dishIds.includes(id));
}

export type CorrectionDoubts = {
  /** The bill's dishes that are unticked or deleted. */
  dropped: Calculation["dishes"];
  /** Deleted people who still have a share. */
  stillCharged: ListedParticipant[];
};

export function findDoubts(
  correction: UnsavedCalculation,
  listed: readonly ListedParticipant[],
  { standing }: Bill,
): CorrectionDoubts | undefined {
  const keptIds = new Set(correction.dishIds);
  const dropped = standing.dishes.filter(({ dishId }) => !keptIds.has(dishId));
  const shares = new Map(correction.lines.map((line) => [line.participantId, line.shareYen]));
  const stillCharged = listed.filter(({ id, isDeleted }) => isDeleted && shares.get(id));
  return dropped.length + stillCharged.length > 0 ? { dropped, stillCharged } : undefined;
}
