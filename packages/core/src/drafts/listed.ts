import type { Bill } from "../bills/bill";
import { idsOf } from "../ids";
import type { Dish, Draft, NamedParticipant } from "../model";
import type { Spending } from "../settlement/spending";

/** The stored data that a draft is calculated from. */
export type DraftData = {
  /** The ticked dishes, oldest first. */
  dishes: readonly Dish[];
  spending: Spending;
  roster: readonly NamedParticipant[];
  /** The bill that it corrects. */
  bill?: Bill;
};

export type ListedParticipant = NamedParticipant & {
  skippedDishIds: string[];
  paysWithId?: string;
  /** Their money is in the calculation, so they cannot be taken out. */
  isRequired: boolean;
  /** They have left the roster since the bill was saved. */
  isDeleted: boolean;
};

/** Stands for a name that could not be read. It may be stored, so it holds no words. */
export function placeholderName(id: string): string {
  return `? (${id.slice(-4)})`;
}

/** Who is in the calculation. Roster order breaks ties, so the order of ticking never matters. */
export function listParticipants(
  draft: Draft,
  { dishes, spending, roster, bill }: DraftData,
): ListedParticipant[] {
  const dishIds = idsOf(dishes);
  const requiredIds = new Set([
    ...spending.byBuyer.keys(),
    ...(bill?.payments ?? []).flatMap(({ fromId, toId }) => [fromId, toId]),
  ]);
  const isIn = (id: string): boolean | undefined =>
    requiredIds.has(id) ||
    draft.participants[id]?.isListed ||
    draft.participants[id]?.boughtForIds?.some((dishId) => dishIds.includes(dishId));

  const names = new Map(roster.filter(({ id }) => isIn(id)).map(({ id, name }) => [id, name]));
  const savedNames = new Map(
    bill?.standing.lines.map((line) => [line.participantId, line.nameSnapshot]),
  );
  // A bill's own people keep their order, so that deleting one moves no rounding to another.
  const savedIds = [...savedNames.keys()].filter(isIn);
  const ids = [...new Set([...names.keys(), ...savedIds, ...requiredIds])].map((id) =>
    savedNames.has(id) ? (savedIds.shift() as string) : id,
  );

  const headOf = (id: string): string | undefined => {
    const headId = draft.participants[id]?.paysWithId;
    return headId && ids.includes(headId) ? headId : undefined;
  };
  return ids.map((id) => {
    const skips = new Set(draft.participants[id]?.skippedDishIds);
    const headId = headOf(id);
    return {
      id,
      name: names.get(id) ?? savedNames.get(id) ?? placeholderName(id),
      skippedDishIds: skips.size > 0 ? dishIds.filter((dishId) => skips.has(dishId)) : [],
      paysWithId: headId && !headOf(headId) ? headId : undefined,
      isRequired: requiredIds.has(id),
      isDeleted: !names.has(id),
    };
  });
}
