import { describeShift } from "@splitter/app/wording/rounding";
import {
  findGentlerUnit,
  formatPercent,
  formatYen,
  largestShift,
  type RoundingUnit,
  type Settlement,
  settleSpending,
  sumOfRatios,
} from "@splitter/core";
import { type Atom, atom } from "jotai";
import { roundingUnitAtom, sharersAtom, spendingAtom } from "./setup-atoms";

const NO_SHARE = "–";

/** The result so far. Absent while the ratios allow none. */
const previewAtom = atom((get) => {
  const sharers = get(sharersAtom);
  if (!sharers.ok) return undefined;
  const spending = get(spendingAtom);
  const unit = get(roundingUnitAtom);
  const settleAt = (at: RoundingUnit): Settlement => settleSpending(spending, sharers.value, at);
  return { unit, settlement: settleAt(unit), settleAt };
});

export const shareTextOfAtom: Atom<(participantId: string) => string> = atom((get) => {
  const lines = get(previewAtom)?.settlement.lines ?? [];
  const ratioSum = sumOfRatios(lines);
  const texts = new Map(
    lines.map(({ participantId, ratio, shareYen }) => [
      participantId,
      `${formatYen(shareYen)} · ${ratio === 0 ? "didn't eat" : formatPercent(ratio, ratioSum)}`,
    ]),
  );
  return (participantId) => texts.get(participantId) ?? NO_SHARE;
});

type RoundingEffect = { message: string; gentlerUnit?: RoundingUnit };

export const roundingEffectAtom: Atom<RoundingEffect> = atom((get) => {
  const preview = get(previewAtom);
  if (!preview) return { message: "" };

  const shift = largestShift(preview.settlement);
  if (shift.shiftYen === 0) return { message: "Rounding moves nobody by as much as a yen." };
  const effect = `Rounding moves ${shift.name} most: ${describeShift(shift.shiftYen)}.`;
  const gentler = findGentlerUnit(preview.unit, shift, preview.settleAt);
  if (!gentler) return { message: effect };

  const most = formatYen(Math.abs(gentler.shiftYen));
  return {
    message: `${effect} At ${formatYen(gentler.unit)}, the most is ${most}.`,
    gentlerUnit: gentler.unit,
  };
});

export const gentlerUnitAtom: Atom<RoundingUnit | undefined> = atom(
  (get) => get(roundingEffectAtom).gentlerUnit,
);
