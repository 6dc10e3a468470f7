import type { CalcLine, Transfer } from "../model";

/** The largest payer pays the largest receiver, until nobody owes. Ties: earlier in the list. */
export function matchTransfers(lines: readonly CalcLine[]): Transfer[] {
  const open = lines.map((line) => ({ id: line.participantId, yen: line.balanceYen }));
  const transfers: Transfer[] = [];
  for (;;) {
    const payer = open.reduce((most, next) => (next.yen < most.yen ? next : most));
    const receiver = open.reduce((most, next) => (next.yen > most.yen ? next : most));
    const amountYen = Math.min(-payer.yen, receiver.yen);
    if (amountYen <= 0) return transfers;
    payer.yen += amountYen;
    receiver.yen -= amountYen;
    transfers.push({ fromId: payer.id, toId: receiver.id, amountYen });
  }
}
