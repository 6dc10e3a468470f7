import {
  countOf,
  formatDateRange,
  formatYen,
  largestShift,
  type Outcome,
  outcomeOf,
  type Report,
} from "@splitter/core";

export const NAMED_DISHES = 8;

export function datesOf({ dishes }: Report): string {
  return formatDateRange(dishes.map(({ date }) => date));
}

/** Dishes are listed oldest first, so this takes the latest date. */
export function pictureNameOf({ dishes }: Report): string {
  return `cost-split-${dishes.at(-1)?.date}`;
}

/** Whether the cost is shared evenly, and why there are no transfers if there are none. */
export function verdictOf(report: Report): { title: string; detail: string } {
  const widestGap = formatYen(Math.abs(largestShift(report).shiftYen));
  const verdicts: Record<Outcome, [title: string, detail: string]> = {
    transfers: [
      "Not shared evenly yet",
      `It takes ${countOf(report.transfers.length, "transfer")} to settle.`,
    ],
    "nothing-to-settle": ["Nothing to settle", "The used cost of these dishes is ¥0."],
    "one-person": [
      "Only one participant",
      "There is nobody to share the cost with, so no transfers.",
    ],
    even: ["Already shared evenly", "Everyone has paid their fair share."],
    "rounded-away": [
      "Rounded away",
      `Rounding to ${formatYen(report.roundingUnit)} leaves no transfers, though people are up to ${widestGap} from their fair share.`,
    ],
  };
  const [title, detail] = verdicts[outcomeOf(report)];
  return { title, detail };
}

type NamedTransfer = { key: string; from: string; to: string; amount: string };

export function namedTransfers({ lines, transfers }: Report): NamedTransfer[] {
  const names = new Map(lines.map((line) => [line.participantId, line.nameSnapshot]));
  return transfers.map(({ fromId, toId, amountYen }) => ({
    key: `${fromId} ${toId}`,
    from: names.get(fromId) ?? "",
    to: names.get(toId) ?? "",
    amount: formatYen(amountYen),
  }));
}

export function transferSentence({ from, to, amount }: NamedTransfer): string {
  return `${from} pays ${to} ${amount}`;
}

/** For pasting into a chat. */
export function reportAsText(report: Report, dishNames: string): string {
  const transfers = namedTransfers(report).map(transferSentence);
  return [
    `${datesOf(report)}: ${dishNames}`,
    `Total ${formatYen(report.totalYen)}`,
    "",
    ...(transfers.length > 0 ? transfers : [verdictOf(report).title]),
  ].join("\n");
}
