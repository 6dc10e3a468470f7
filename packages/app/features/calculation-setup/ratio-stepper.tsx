import type { Person } from "@splitter/app/atoms/participants";
import { editDraftAtom } from "@splitter/app/atoms/setup-draft";
import { MAX_RATIO, RATIO_STEP } from "@splitter/core";
import { LiveText, MinusIcon, PlusIcon, QuickButton, TextField } from "@splitter/ui";
import { useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactNode, useCallback, useId, useMemo } from "react";
import { View } from "react-native";
import { setRatioText, stepRatio } from "./draft-edits";
import { typedRatioAtom } from "./setup-atoms";

type RatioStepperProps = Person & {
  /** A button that stands to the left of the stepper. */
  before?: ReactNode;
};

/** For a wrapping row: the controls keep to its right, and an error takes a line of its own. */
export function RatioStepper({ id, name, before }: RatioStepperProps): ReactNode {
  const editDraft = useSetAtom(editDraftAtom);
  const { text, ratio } = useAtomValue(useMemo(() => typedRatioAtom(id), [id]));
  const errorId = useId();
  const setText = useCallback(
    (typed: string) => editDraft(setRatioText(id, typed)),
    [editDraft, id],
  );
  return (
    <>
      {/* Each positioned view is a layer that a browser must search at every tap. */}
      <View className="ml-auto flex-row items-center gap-1 web:[&_*]:static web:[&_*]:z-auto">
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

type StepButtonProps = Person & { raises: boolean; disabled: boolean };

const StepButton = memo(function StepButton({
  id,
  name,
  raises,
  disabled,
}: StepButtonProps): ReactNode {
  const editDraft = useSetAtom(editDraftAtom);
  return (
    <QuickButton
      label={`${raises ? "Raise" : "Lower"} ratio for ${name}`}
      icon={raises ? PlusIcon : MinusIcon}
      iconOnly
      variant="secondary"
      // A fade would add and remove a layer.
      className="active:bg-input active:opacity-100"
      disabled={disabled}
      onPress={() => editDraft(stepRatio(id, raises ? RATIO_STEP : -RATIO_STEP))}
    />
  );
});
