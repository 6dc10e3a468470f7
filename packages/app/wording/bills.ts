import { t } from "@lingui/core/macro";
import {
  type Bill,
  type CalcLine,
  formatYen,
  groupBy,
  placeholderName,
  stillOwed,
  sumOfTransfers,
  type Transfer,
} from "@splitter/core";

export type NamedTransfer = Record<"key" | "payer" | "receiver" | "amount", string> & {
  isPayersFirst: boolean;
};

/** One payer's transfers stand together, so that nobody misses their second. */
export function nameTransfers<Item extends Transfer>(
  lines: readonly CalcLine[],
  transfers: readonly Item[],
): (Item & NamedTransfer)[] {
  const names = new Map(lines.map((line) => [line.participantId, line.nameSnapshot]));
  const nameOf = (id: string): string => names.get(id) ?? placeholderName(id);
  return [...groupBy(transfers, ({ fromId }) => fromId).values()].flatMap((ofPayer) =>
    ofPayer.map((transfer, index) => ({
      ...transfer,
      key: `${transfer.fromId} ${transfer.toId} ${index}`,
      payer: nameOf(transfer.fromId),
      receiver: nameOf(transfer.toId),
      amount: formatYen(transfer.amountYen),
      isPayersFirst: index === 0,
    })),
  );
}

/** Undefined until a payment is recorded, so that someone who records none is never nagged. */
export function describeOwed({ standing, payments }: Bill): string | undefined {
  if (payments.length === 0) return undefined;
  const owedYen = sumOfTransfers(stillOwed(standing, payments));
  return owedYen > 0 ? t`${{ amount: formatYen(owedYen) }} still owed` : t`All paid`;
}
