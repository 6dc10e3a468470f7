import { rememberRoundingUnitAtom } from "@splitter/app/atoms/settings";
import { editDraftAtom } from "@splitter/app/atoms/setup-draft";
import { trySaving } from "@splitter/app/feedback/try-saving";
import { roundingUnitLabel } from "@splitter/app/wording/rounding";
import { formatYen, ROUNDING_UNITS, type RoundingUnit } from "@splitter/core";
import { Button, Caption, type Choice, LiveText, Select, WrapRow } from "@splitter/ui";
import { useAtomValue, useSetAtom } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";
import { gentlerUnitAtom, roundingEffectAtom } from "./preview-atoms";
import { roundingUnitAtom } from "./setup-atoms";

const UNIT_CHOICES: Choice<string>[] = ROUNDING_UNITS.map((unit) => ({
  value: String(unit),
  label: roundingUnitLabel(unit),
}));

/** An offer can come or go at any ratio step, so the section is as tall without one. */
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
      <WrapRow className="items-end">
        <Select
          label="Rounding unit"
          choices={UNIT_CHOICES}
          value={String(unit)}
          className="shrink grow basis-28"
          onChange={(value) => choose(Number(value) as RoundingUnit)}
        />
        <GentlerUnitButton onChoose={choose} />
      </WrapRow>
      <EffectLine />
    </View>
  );
}

function GentlerUnitButton({ onChoose }: { onChoose: (unit: RoundingUnit) => void }): ReactNode {
  const unit = useAtomValue(gentlerUnitAtom);
  if (!unit) return null;
  return (
    <Button
      label={`Round to ${formatYen(unit)} instead`}
      variant="secondary"
      compact
      className="min-h-12 px-3"
      onPress={() => onChoose(unit)}
    />
  );
}

function EffectLine(): ReactNode {
  const { message, gentlerUnit } = useAtomValue(roundingEffectAtom);
  return gentlerUnit ? (
    <LiveText color="destructive" className="min-h-11">
      {message}
    </LiveText>
  ) : (
    <Caption className="min-h-11">{message}</Caption>
  );
}
