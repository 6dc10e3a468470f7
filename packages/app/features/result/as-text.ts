import { t } from "@lingui/core/macro";
import { nameTransfers } from "@splitter/app/wording/bills";
import { formatDateRange, formatList, formatNames } from "@splitter/app/wording/formats";
import { describeShift } from "@splitter/app/wording/sharing";
import { formatYen, harshShifts, householdsOf, type Result } from "@splitter/core";
import { describeCorrection, describeReplaced, describeTransfer, verdictOf } from "./words";

const NAMED_DISHES = 8;

/** For pasting into a chat. */
export function resultAsText(result: Result): string {
  const { dishes, lines, totalYen, roundingUnit } = result.calculation;
  const dates = formatDateRange(dishes);
  const dishNames = formatNames(dishes, NAMED_DISHES);
  const total = formatYen(totalYen);
  const { title, detail } = verdictOf(result);
  const families = householdsOf(lines).flatMap(({ head, others }) => {
    const name = head.nameSnapshot;
    const names = formatList(others.map((line) => line.nameSnapshot));
    return others.length > 0 ? t`${name} also settles for ${names}.` : [];
  });
  const shares = lines.map(({ nameSnapshot: name, shareYen }) => {
    const share = formatYen(shareYen);
    return t`${name}: ${share}`;
  });
  return [
    [describeReplaced(result)],
    [t`${dates}: ${dishNames}`, t`Total ${total}`, describeCorrection(result)],
    detail
      ? [title, detail]
      : [...nameTransfers(lines, result.owed).map(describeTransfer), ...families],
    nameTransfers(lines, result.payments).map(
      ({ payer, receiver, amount }) => t`${payer} has already paid ${receiver} ${amount}`,
    ),
    [t`Fair shares`, ...shares],
    harshShifts(lines, roundingUnit).map(describeShift),
  ]
    .map((paragraph) => paragraph.filter(Boolean).join("\n"))
    .filter(Boolean)
    .join("\n\n");
}
