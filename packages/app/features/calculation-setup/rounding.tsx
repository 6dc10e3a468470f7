import { t } from "@lingui/core/macro";
import { factsAtom, reportAtom, roundingUnitAtom, setupAtom } from "@splitter/app/atoms/setup";
import { chooseRoundingUnitAtom } from "@splitter/app/atoms/setup-actions";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { roundingUnitLabel } from "@splitter/app/wording/formats";
import { describeShift } from "@splitter/app/wording/sharing";
import {
  calculate,
  findGentlerUnit,
  formatYen,
  harshShifts,
  largestShift,
  ROUNDING_UNITS,
  type RoundingUnit,
} from "@splitter/core";
import { Button, Caption, LiveText, Select } from "@splitter/ui";
import { atom, useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

const effectAtom = atom((get) => {
  const report = get(reportAtom);
  if (!report.ok) return undefined;
  const shift = largestShift(report.value.lines);
  const [harsh] = harshShifts(report.value.lines, report.value.roundingUnit);
  const gentlerUnit =
    harsh &&
    findGentlerUnit(report.value.roundingUnit, (unit) => {
      const other = calculate(get(setupAtom), get(factsAtom), unit);
      return other.ok ? other.value.lines : [];
    });
  return { shift: harsh ?? shift, gentlerUnit };
});

export function RoundingPicker(): ReactNode {
  const unit = useAtomValue(roundingUnitAtom);
  const choose = useSetAtom(chooseRoundingUnitAtom);
  return (
    <Select
      label={t`Rounding unit`}
      choices={ROUNDING_UNITS.map((each) => ({
        value: String(each),
        label: roundingUnitLabel(each),
      }))}
      value={String(unit)}
      className="shrink grow basis-32"
      onChange={(value) => trySaving(() => choose(Number(value) as RoundingUnit))}
    />
  );
}

/** Turns into a warning when the unit moves someone by a whole unit or more. */
export function RoundingEffect(): ReactNode {
  const effect = useAtomValue(effectAtom);
  const choose = useSetAtom(chooseRoundingUnitAtom);
  const hasDishes = useAtomValue(factsAtom).dishes.length > 0;
  if (!effect)
    return !hasDishes && <Caption>{t`Tick the dishes, then add everyone who ate.`}</Caption>;
  const { shift, gentlerUnit } = effect;
  if (shift.shiftYen === 0)
    return <Caption>{t`Rounding moves nobody by as much as a yen.`}</Caption>;
  const amount = formatYen(Math.abs(shift.shiftYen));
  if (!gentlerUnit) return <Caption>{t`Rounding moves nobody by more than ${amount}.`}</Caption>;

  const unit = formatYen(gentlerUnit);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <LiveText strong color="destructive" className="shrink grow basis-32">
        {describeShift(shift)}
      </LiveText>
      <Button
        label={t`Round to ${unit}`}
        variant="secondary"
        compact
        onPress={() => trySaving(() => choose(gentlerUnit))}
      />
    </View>
  );
}
