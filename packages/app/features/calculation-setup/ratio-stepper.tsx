import type { NamedParticipant } from "@splitter/app/atoms/participants";
import { editDraftAtom } from "@splitter/app/atoms/setup-draft";
import { MAX_RATIO, RATIO_STEP } from "@splitter/core";
import { Button, LiveText, MinusIcon, PlusIcon, TextField } from "@splitter/ui";
import { useAtomValue, useSetAtom } from "jotai";
import { type ReactNode, useId } from "react";
import { View } from "react-native";
import { setRatioText, stepRatio } from "./draft-edits";
import { typedRatioAtom } from "./setup-atoms";

type RatioStepperProps = NamedParticipant & {
  /** A button that stands to the left of the stepper. */
  before?: ReactNode;
};

/** For a wrapping row: the controls keep to its right, and an error takes a line of its own. */
export function RatioStepper({ id, name, before }: RatioStepperProps): ReactNode {
  const editDraft = useSetAtom(editDraftAtom);
  const { text, ratio } = useAtomValue(typedRatioAtom(id));
  const errorId = useId();
  const setText = (typed: string) => editDraft(setRatioText(id, typed));
  return (
    <>
      <View className="ml-auto flex-row items-center gap-1">
        {before}
        <StepButton id={id} name={name} raises={false} disabled={ratio.ok && ratio.value === 0} />
        <TextField
          label={`Ratio for ${name}`}
          hideLabel
          numeric
          digitsWide
          enterKeyHint="done"
          value={text}
          outsideErrorId={ratio.ok ? undefined : errorId}
          onChangeText={setText}
        />
        <StepButton id={id} name={name} raises disabled={ratio.ok && ratio.value === MAX_RATIO} />
      </View>
      {!ratio.ok && (
        <LiveText id={errorId} color="error" className="w-full">
          {ratio.message}
        </LiveText>
      )}
    </>
  );
}

type StepButtonProps = NamedParticipant & { raises: boolean; disabled: boolean };

function StepButton({ id, name, raises, disabled }: StepButtonProps): ReactNode {
  const editDraft = useSetAtom(editDraftAtom);
  return (
    <Button
      label={`${raises ? "Raise" : "Lower"} ratio for ${name}`}
      icon={raises ? PlusIcon : MinusIcon}
      iconOnly
      variant="secondary"
      disabled={disabled}
      onPress={() => editDraft(stepRatio(id, raises ? RATIO_STEP : -RATIO_STEP))}
    />
  );
}
