import { withIds, withoutIds } from "../ids";
import type { Draft } from "../model";

export function tickDishes(draft: Draft, ids: readonly string[]): Draft {
  return { ...draft, dishIds: withIds(draft.dishIds, ids) };
}

export function untickDishes(draft: Draft, ids: readonly string[]): Draft {
  return {
    ...draft,
    dishIds: withoutIds(draft.dishIds, ids),
    chargedAgainIds: withoutIds(draft.chargedAgainIds, ids),
  };
}

export function chargeAgain(draft: Draft, ids: readonly string[]): Draft {
  return { ...draft, chargedAgainIds: withIds(draft.chargedAgainIds, ids) };
}

export function setEqual(draft: Draft, dishId: string, isEqual: boolean): Draft {
  return { ...draft, equalDishIds: (isEqual ? withIds : withoutIds)(draft.equalDishIds, [dishId]) };
}
