import { t } from "@lingui/core/macro";
import { chooseRoundingUnitAtom } from "@splitter/app/atoms/draft-actions";
import type { DraftAtoms } from "@splitter/app/atoms/drafts";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { useDerived } from "@splitter/app/hooks/use-derived";
import { roundingUnitLabel } from "@splitter/app/wording/formats";
import { describeShift } from "@splitter/app/wording/sharing";
import {
  calculate,
  findGentlerUnit,
  formatYen,
  harshShifts,
  largestShiftYen,
  ROUNDING_UNITS,
  type RoundingUnit,
  type Shift,
} from "@splitter/core";
import { Button, Caption, LiveText, SelectControl, Text, useLargeText } from "@splitter/ui";
import { type Getter, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useDraft } from "./draft-scope";

type Effect = { mostYen: number; harsh?: Shift; gentlerUnit?: RoundingUnit };

function findEffect(get: Getter, { calculationAtom, draftAtom, dataAtom }: DraftAtoms): Effect {
  const calculation = get(calculationAtom);
  if (!calculation.ok) return { mostYen: 0 };
  const { lines, roundingUnit } = calculation.value;
  const [harsh] = harshShifts(lines, roundingUnit).sort((a, b) => a.shiftYen - b.shiftYen);
  const gentlerUnit =
    harsh &&
    findGentlerUnit(roundingUnit, (unit) => {
      const other = calculate({ ...get(draftAtom), roundingUnit: unit }, get(dataAtom));
      return other.ok ? other.value.lines : [];
    });
  return { mostYen: largestShiftYen(lines), harsh, gentlerUnit };
}

function useChooseUnit(): (unit: RoundingUnit) => void {
  const which = useDraft();
  const choose = useSetAtom(chooseRoundingUnitAtom);
  return (unit) => trySaving(() => choose(which, unit));
}

export function RoundingPicker(): ReactNode {
  const { draftAtom } = useDraft();
  const unit = useDerived((get) => get(draftAtom).roundingUnit);
  const choose = useChooseUnit();
  return (
    <SelectControl
      label={t`Rounding unit`}
      choices={ROUNDING_UNITS.map((each) => ({
        value: String(each),
        label: roundingUnitLabel(each),
      }))}
      value={String(unit)}
      onChange={(value) => choose(Number(value) as RoundingUnit)}
    />
  );
}

/** The picker's label, with what the unit does. A warning takes its place when that is harsh. */
export function RoundingEffect(): ReactNode {
  const which = useDraft();
  const { mostYen, harsh, gentlerUnit } = useDerived((get) => findEffect(get, which));
  const choose = useChooseUnit();
  const isLarge = useLargeText();
  const amount = formatYen(mostYen);
  if (!harsh || !gentlerUnit) {
    return (
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 pt-2">
        <Text aria-hidden size="sm" strong color="primary">{t`Rounding unit`}</Text>
        {mostYen > 0 && !isLarge && <Caption>{t`Moves nobody by more than ${amount}`}</Caption>}
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <LiveText strong color="destructive" className="shrink grow basis-32">
        {describeShift(harsh)}
      </LiveText>
      <Button
        label={t`Round to ${{ unit: formatYen(gentlerUnit) }}`}
        variant="ghost"
        compact
        className="ml-auto pr-0"
        onPress={() => choose(gentlerUnit)}
      />
    </View>
  );
}
