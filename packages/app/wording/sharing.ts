import { t } from "@lingui/core/macro";
import type { DishState } from "@splitter/app/atoms/dishes";
import { formatYen, type Shift, skipped } from "@splitter/core";
import { formatNames } from "./formats";

export function describeShift({ name, shiftYen }: Shift): string {
  const amount = formatYen(Math.abs(shiftYen));
  return shiftYen > 0 ? t`Rounding saves ${name} ${amount}.` : t`Rounding costs ${name} ${amount}.`;
}

/** Who skipped a dish, or who alone had it if that is shorter. Undefined when everyone had it. */
export function describeWhoHad(
  participants: readonly { name: string; skippedDishIds?: readonly string[] }[],
  dishId: string,
): string | undefined {
  const without = participants.filter((participant) => skipped(participant, dishId));
  if (without.length === 0) return undefined;
  const had = participants.filter((participant) => !without.includes(participant));
  if (had.length === 0) return t`Nobody had this`;
  const isFew = had.length < without.length;
  const names = formatNames(isFew ? had : without);
  return isFew ? t`Only ${names}` : t`Not ${names}`;
}

export function markName(name: string, state: DishState): string {
  if (state === "present") return name;
  return state === "deleted" ? t`${name} (deleted)` : t`${name} (unreadable)`;
}
