import { plural, t } from "@lingui/core/macro";
import type { DishState } from "@splitter/app/atoms/dishes";
import type { NamedTransfer } from "@splitter/app/wording/bills";
import { formatList, formatTime, joinSentences, joinWithDots } from "@splitter/app/wording/formats";
import { describeShift, markName } from "@splitter/app/wording/sharing";
import {
  type Account,
  changeBetween,
  formatYen,
  harshShifts,
  largestShiftYen,
  lastDateOf,
  outcomeOf,
  type Result,
  sumOfRatios,
  type UnsavedCalculation,
} from "@splitter/core";

const NAMED_CHANGES = 8;

/** As guests read it, with its deleted dishes marked by name. */
export function withMarkedDishes(result: Result, stateOf: (id: string) => DishState): Result {
  const dishes = result.calculation.dishes.map((dish) => ({
    ...dish,
    name: markName(dish.name, stateOf(dish.dishId)),
  }));
  return { ...result, calculation: { ...result.calculation, dishes } };
}

/** Each version has a name of its own, so that none is taken for another. */
export function pictureNameOf({ calculation, earlier, replacedBy }: Result): string {
  const date = lastDateOf(calculation);
  const version = earlier.length + 1;
  if (replacedBy) return t`cost-split-${date}-v${version}-replaced`;
  return version > 1 ? t`cost-split-${date}-v${version}` : t`cost-split-${date}`;
}

/** Whether the cost is shared evenly, and why there are no transfers if there are none. */
export function verdictOf(result: Result): { title: string; detail?: string } {
  const count = result.owed.length;
  const unit = formatYen(result.calculation.roundingUnit);
  switch (outcomeOf(result)) {
    case "transfers":
      return {
        title: plural(count, { one: "# payment to even out", other: "# payments to even out" }),
      };
    case "paid-up":
      return { title: t`All paid`, detail: t`The payments already made settle everything.` };
    case "nothing-to-settle":
      return { title: t`Nothing to settle`, detail: t`The used cost of these dishes is ¥0.` };
    case "one-person":
      return { title: t`Only one participant`, detail: t`There is nobody to share the cost with.` };
    case "one-household":
      return {
        title: t`Only one household`,
        detail: t`Everyone pays together, so no money changes hands.`,
      };
    case "even":
      return { title: t`Already shared evenly`, detail: t`Everyone has paid their fair share.` };
    case "rounded-away":
      return {
        title: t`No payments after rounding`,
        detail: t`What each person owes is too small to pay in units of ${unit}, so nobody is paid back.`,
      };
  }
}

type Balance = { label: string; amount?: string; color: "foreground" | "primary" | "subtle" };

/** The sums of a household's transfers. After a payment to the wrong person, it can have both. */
export function describeBalance(account: Account): Balance[] {
  const { toPayYen, toReceiveYen, hasPaidYen, hasReceivedYen, unroundedYen } = account;
  const open: Balance[] = [];
  if (toPayYen > 0) open.push({ label: t`pays`, amount: formatYen(toPayYen), color: "foreground" });
  if (toReceiveYen > 0)
    open.push({ label: t`receives`, amount: formatYen(toReceiveYen), color: "primary" });
  if (open.length > 0) return open;
  if (hasPaidYen + hasReceivedYen > 0) return [{ label: t`settled`, color: "subtle" }];
  return [{ label: unroundedYen === 0 ? t`even` : t`no transfer`, color: "subtle" }];
}

export function describeHandedOver({ hasPaidYen, hasReceivedYen }: Account): string | undefined {
  const paid = formatYen(hasPaidYen);
  const received = formatYen(hasReceivedYen);
  return (
    joinWithDots(
      hasPaidYen > 0 && t`Already paid ${paid}`,
      hasReceivedYen > 0 && t`Already received ${received}`,
    ) || undefined
  );
}

export function describeTransfer({ payer, receiver, amount }: NamedTransfer): string {
  return t`${payer} pays ${receiver} ${amount}`;
}

function describeChange(before: UnsavedCalculation, after: UnsavedCalculation): string {
  const change = changeBetween(before, after);
  switch (change.of) {
    case "dishes": {
      const each = change.dishes.map(({ name, changeYen }) => {
        const amount = formatYen(Math.abs(changeYen));
        return changeYen > 0 ? t`${name} up ${amount}` : t`${name} down ${amount}`;
      });
      return t`What changed: ${{ changes: formatList(each, NAMED_CHANGES) }}.`;
    }
    case "buyers":
      return t`Who paid for what changed.`;
    case "shares":
      return t`The shares changed.`;
    case "households":
      return t`Who pays together changed.`;
    case "rounding":
      return t`The rounding changed.`;
    case "nothing":
      return t`Nobody's share changed.`;
  }
}

export function describeCorrection({ calculation, earlier }: Result): string | undefined {
  const { createdAt, replacedTotalYen } = calculation;
  const before = earlier.at(-1);
  if (!before && replacedTotalYen === undefined) return undefined;
  return [
    createdAt ? t`Corrected ${{ time: formatTime(createdAt) }}.` : t`This corrects the saved bill.`,
    before
      ? describeChange(before, calculation)
      : t`The total was ${{ total: formatYen(replacedTotalYen ?? 0) }}.`,
  ].join("\n");
}

export function describeReplaced({ replacedBy }: Result): string | undefined {
  return (
    replacedBy &&
    t`Replaced by a correction on ${{ time: formatTime(replacedBy.createdAt) }}. Don't pay from this version.`
  );
}

export function footnoteOf({ lines, roundingUnit }: UnsavedCalculation): string {
  const ratioSum = sumOfRatios(lines);
  const unit = formatYen(roundingUnit);
  const mostYen = largestShiftYen(lines);
  const amount = formatYen(mostYen);
  return joinSentences(
    t`Sum of ratios: ${ratioSum}.`,
    t`Only what was used counts.`,
    mostYen > 0 && t`Rounded to ${unit}, which moves nobody by more than ${amount}.`,
    ...harshShifts(lines, roundingUnit).map(describeShift),
  );
}
