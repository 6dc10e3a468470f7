import { plural, t } from "@lingui/core/macro";
import { formatDateRange, formatList, formatTime } from "@splitter/app/wording/formats";
import { describeShift } from "@splitter/app/wording/sharing";
import {
  type Calculation,
  formatYen,
  groupBy,
  type Household,
  harshShifts,
  largestShift,
  lastDateOf,
  outcomeOf,
  type Report,
  sumOfRatios,
  type Transfer,
} from "@splitter/core";

const NAMED_DISHES = 8;

/** A report as guests read it: with when it was made, and its deleted dishes marked by name. */
export type Bill = Omit<Calculation, "id">;

export function pictureNameOf(report: Report): string {
  return `cost-split-${lastDateOf(report)}`;
}

/** Whether the cost is shared evenly, and why there are no transfers if there are none. */
export function verdictOf(report: Report): { title: string; detail?: string } {
  const count = report.transfers.length;
  const unit = formatYen(report.roundingUnit);
  switch (outcomeOf(report)) {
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

export function describeBalance({ head, unroundedYen }: Household): {
  label: string;
  amount?: string;
} {
  if (head.balanceYen === 0) return { label: unroundedYen === 0 ? t`even` : t`no transfer` };
  return {
    label: head.balanceYen > 0 ? t`receives` : t`pays`,
    amount: formatYen(Math.abs(head.balanceYen)),
  };
}

export type NamedTransfer = Record<"key" | "payer" | "receiver" | "amount", string> & {
  isPayersFirst: boolean;
};

/** One payer's transfers stand together, so that nobody misses their second. */
export function nameTransfers(
  { lines }: Report,
  transfers: readonly Transfer[] = [],
): NamedTransfer[] {
  const names = new Map(lines.map((line) => [line.participantId, line.nameSnapshot]));
  return [...groupBy(transfers, ({ fromId }) => fromId).values()].flatMap((ofPayer) =>
    ofPayer.map(({ fromId, toId, amountYen }, index) => ({
      key: `${fromId} ${index}`,
      payer: names.get(fromId) ?? "",
      receiver: names.get(toId) ?? "",
      amount: formatYen(amountYen),
      isPayersFirst: index === 0,
    })),
  );
}

export function describeTransfer({ payer, receiver, amount }: NamedTransfer): string {
  return t`${payer} pays ${receiver} ${amount}`;
}

function describePayment({ payer, receiver, amount }: NamedTransfer): string {
  return t`${payer} has already paid ${receiver} ${amount}`;
}

export function describeCorrection({ createdAt, replacedTotalYen }: Bill): string | undefined {
  if (replacedTotalYen === undefined) return undefined;
  const time = formatTime(createdAt);
  const total = formatYen(replacedTotalYen);
  return t`Corrected ${time}, replacing ${total}`;
}

function describeLargeShifts({ lines, roundingUnit }: Report): string[] {
  return harshShifts(lines, roundingUnit).map(describeShift);
}

export function footnotesOf(report: Report): string[] {
  const ratioSum = sumOfRatios(report.lines);
  const unit = formatYen(report.roundingUnit);
  const amount = formatYen(Math.max(1, Math.abs(largestShift(report.lines).shiftYen)));
  const addsUp = report.dishes.reduce((sum, { totalYen }) => sum + totalYen, 0) === report.totalYen;
  return [
    ...(addsUp ? [] : [t`The total also counts fractions of a yen.`]),
    ...(report.payments
      ? [t`Each balance is the whole amount, including what was already paid.`]
      : []),
    t`Paid counts only what was used. The ratios add up to ${ratioSum}.`,
    t`Rounded to ${unit}, which moves nobody by more than ${amount}.`,
    ...describeLargeShifts(report),
  ];
}

/** For pasting into a chat. */
export function billAsText(bill: Bill): string {
  const dates = formatDateRange(bill.dishes);
  const dishNames = formatList(
    bill.dishes.map(({ name }) => name),
    NAMED_DISHES,
  );
  const total = formatYen(bill.totalYen);
  const { title, detail } = verdictOf(bill);
  return [
    [t`${dates}: ${dishNames}`, t`Total ${total}`, describeCorrection(bill)],
    detail ? [title, detail] : nameTransfers(bill, bill.transfers).map(describeTransfer),
    nameTransfers(bill, bill.payments).map(describePayment),
    describeLargeShifts(bill),
  ]
    .map((paragraph) => paragraph.filter(Boolean).join("\n"))
    .filter(Boolean)
    .join("\n\n");
}
