import {
  formatPercent,
  formatYen,
  type RoundingUnit,
  type Settlement,
  settleSpending,
  sumOfRatios,
} from "@splitter/core";
import { type Atom, atom } from "jotai";
import { roundingUnitAtom, sharersAtom, spendingAtom } from "./setup-atoms";

type Preview = {
  unit: RoundingUnit;
  ratioSum: number;
  settlement: Settlement;
  settleAt: (unit: RoundingUnit) => Settlement;
};

/** The result so far. Absent while the ratios allow none. */
export const previewAtom: Atom<Preview | undefined> = atom((get) => {
  const sharers = get(sharersAtom);
  if (!sharers.ok) return undefined;
  const spending = get(spendingAtom);
  const unit = get(roundingUnitAtom);
  const settleAt = (at: RoundingUnit): Settlement => settleSpending(spending, sharers.value, at);
  return { unit, ratioSum: sumOfRatios(sharers.value), settlement: settleAt(unit), settleAt };
});

export function shareTextAtom(personId: string): Atom<string> {
  return atom((get) => {
    const preview = get(previewAtom);
    const line = preview?.settlement.lines.find(({ participantId }) => participantId === personId);
    if (!preview || !line) return "–";
    if (line.ratio === 0) return "¥0 · didn't eat";
    return `${formatYen(line.shareYen)} · ${formatPercent(line.ratio, preview.ratioSum)}`;
  });
}
