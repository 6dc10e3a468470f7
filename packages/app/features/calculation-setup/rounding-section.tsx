import { rememberRoundingUnitAtom } from "@splitter/app/atoms/settings";
import { editDraftAtom } from "@splitter/app/atoms/setup-draft";
import { describeShift, roundingUnitLabel } from "@splitter/app/components/rounding-words";
import { trySaving } from "@splitter/app/components/try-saving";
import {
  findGentlerUnit,
  formatYen,
  largestShift,
  ROUNDING_UNITS,
  type RoundingUnit,
} from "@splitter/core";
import { Button, Caption, type Choice, Notice, Select } from "@splitter/ui";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { previewAtom } from "./preview-atoms";
import { roundingUnitAtom } from "./setup-atoms";

const UNIT_CHOICES: Choice<string>[] = ROUNDING_UNITS.map((unit) => ({
  value: String(unit),
  label: roundingUnitLabel(unit),
}));

export function RoundingSection(): ReactNode {
  const unit = useAtomValue(roundingUnitAtom);
  const editDraft = useSetAtom(editDraftAtom);
  const remember = useSetAtom(rememberRoundingUnitAtom);

  function choose(roundingUnit: RoundingUnit): void {
    editDraft(() => ({ roundingUnit }));
    trySaving(() => remember(roundingUnit));
  }

  return (
    <View className="mt-2 gap-2">
      <Select
        label="Rounding unit"
        choices={UNIT_CHOICES}
        value={String(unit)}
        onChange={(value) => choose(Number(value) as RoundingUnit)}
      />
      <RoundingEffect onChoose={choose} />
    </View>
  );
}

function RoundingEffect({ onChoose }: { onChoose: (unit: RoundingUnit) => void }): ReactNode {
  const preview = useAtomValue(previewAtom);
  if (!preview) return null;

  const { unit, settlement, settleAt } = preview;
  const shift = largestShift(settlement);
  const { name, shiftYen } = shift;
  if (shiftYen === 0) return <Caption>Rounding moves nobody by as much as a yen.</Caption>;
  const effect = `Rounding moves ${name} most: ${describeShift(shiftYen)}.`;
  const gentler = findGentlerUnit(unit, shift, settleAt);
  if (!gentler) return <Caption>{effect}</Caption>;

  const most = formatYen(Math.abs(gentler.shiftYen));
  return (
    <Notice message={`${effect} At ${formatYen(gentler.unit)}, the most is ${most}.`}>
      <Button
        label={`Round to ${formatYen(gentler.unit)} instead`}
        variant="secondary"
        onPress={() => onChoose(gentler.unit)}
      />
    </Notice>
  );
}
