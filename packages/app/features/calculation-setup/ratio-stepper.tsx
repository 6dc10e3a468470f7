import type { Person } from "@splitter/app/atoms/participants";
import { editDraftAtom } from "@splitter/app/atoms/setup-draft";
import { MAX_RATIO, parseRatio, RATIO_STEP } from "@splitter/core";
import { Button, LiveText, MinusIcon, PlusIcon, TextField } from "@splitter/ui";
import { useAtomValue, useSetAtom } from "jotai";
import { memo, type ReactNode, useMemo } from "react";
import { setRatioText, stepRatio } from "./draft-edits";
import { ratioTextAtom } from "./setup-atoms";

function useRatioText(personId: string): string {
  return useAtomValue(useMemo(() => ratioTextAtom(personId), [personId]));
}

export function RatioStepper({ id, name }: Person): ReactNode {
  const editDraft = useSetAtom(editDraftAtom);
  const text = useRatioText(id);
  const ratio = parseRatio(text);
  return (
    <>
      <StepButton id={id} name={name} raises={false} disabled={ratio.ok && ratio.value === 0} />
      <TextField
        label={`Ratio for ${name}`}
        hideLabel
        numeric
        digitsWide
        enterKeyHint="done"
        value={text}
        onChangeText={(typed) => editDraft(setRatioText(id, typed))}
      />
      <StepButton id={id} name={name} raises disabled={ratio.ok && ratio.value === MAX_RATIO} />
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
    <Button
      label={`${raises ? "Raise" : "Lower"} ratio for ${name}`}
      icon={raises ? PlusIcon : MinusIcon}
      iconOnly
      variant="secondary"
      disabled={disabled}
      onPress={() => editDraft(stepRatio(id, raises ? RATIO_STEP : -RATIO_STEP))}
    />
  );
});

export function RatioError({ personId }: { personId: string }): ReactNode {
  const ratio = parseRatio(useRatioText(personId));
  if (ratio.ok) return null;
  return (
    <LiveText color="error" className="w-full">
      {ratio.message}
    </LiveText>
  );
}
