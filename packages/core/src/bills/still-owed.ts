import type { CalcLine, Transfer } from "../model";

type Saved = {
  lines: readonly Pick<CalcLine, "participantId" | "paysWithId">[];
  transfers: readonly Transfer[];
  /** The payments that its transfers allow for already. */
  payments?: readonly Transfer[];
};

/**
 * A calculation's transfers once these payments are made. A payment changes only what its two
 * households owe each other, since everyone else has been told their amount.
 */
export function stillOwed(calculation: Saved, payments: readonly Transfer[]): Transfer[] {
  const headIds = new Map(calculation.lines.map((line) => [line.participantId, line.paysWithId]));
  const debts = new Map<string, Transfer>();

  function count(transfer: Transfer, sign: 1 | -1): void {
    const fromId = headIds.get(transfer.fromId) ?? transfer.fromId;
    const toId = headIds.get(transfer.toId) ?? transfer.toId;
    if (fromId === toId) return;
    const pair = JSON.stringify([fromId, toId].sort());
    const debt = debts.get(pair) ?? { fromId, toId, amountYen: 0 };
    debt.amountYen += (debt.fromId === fromId ? sign : -sign) * transfer.amountYen;
    debts.set(pair, debt);
  }
  for (const owed of [...calculation.transfers, ...(calculation.payments ?? [])]) count(owed, 1);
  for (const payment of payments) count(payment, -1);

  return [...debts.values()]
    .filter(({ amountYen }) => amountYen !== 0)
    .map((debt) =>
      debt.amountYen > 0
        ? debt
        : { fromId: debt.toId, toId: debt.fromId, amountYen: -debt.amountYen },
    );
}
