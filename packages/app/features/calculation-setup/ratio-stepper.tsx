import { t } from "@lingui/core/macro";
import { useDerived } from "@splitter/app/hooks/use-derived";
import { describeInputProblem } from "@splitter/app/wording/input-problems";
import {
  MAX_RATIO,
  type NamedParticipant,
  parseRatio,
  ratioTextOf,
  setRatioText,
  stepRatio,
} from "@splitter/core";
import { Button, LiveText, MinusIcon, PlusIcon, TextField } from "@splitter/ui";
import { type ReactNode, useId } from "react";
import { useDraft, useEditDraft } from "./draft-scope";

/** For a wrapping row: the controls keep to its right, and an error takes a line of its own. */
export function RatioStepper({ id, name }: NamedParticipant): ReactNode {
  const editDraft = useEditDraft();
  const { draftAtom } = useDraft();
  const text = useDerived((get) => ratioTextOf(get(draftAtom), id));
  const ratio = parseRatio(text);
  const errorId = useId();
  return (
    <>
      <TextField
        label={t`Ratio for ${name}`}
        hideLabel
        numeric
        digitsWide
        enterKeyHint="done"
        className="ml-auto"
        value={text}
        outsideErrorId={ratio.ok ? undefined : errorId}
        onChangeText={(typed) => editDraft((draft) => setRatioText(draft, id, typed))}
        leading={
          <StepButton id={id} name={name} steps={-1} disabled={ratio.ok && ratio.value === 0} />
        }
        trailing={
          <StepButton
            id={id}
            name={name}
            steps={1}
            disabled={ratio.ok && ratio.value === MAX_RATIO}
          />
        }
      />
      {!ratio.ok && (
        <LiveText id={errorId} color="error" className="w-full">
          {describeInputProblem(ratio)}
        </LiveText>
      )}
    </>
  );
}

type StepButtonProps = NamedParticipant & { steps: 1 | -1; disabled: boolean };

function StepButton({ id, name, steps, disabled }: StepButtonProps): ReactNode {
  const editDraft = useEditDraft();
  return (
    <Button
      label={steps > 0 ? t`Raise ratio for ${name}` : t`Lower ratio for ${name}`}
      icon={steps > 0 ? PlusIcon : MinusIcon}
      iconOnly
      variant="ghost"
      repeatable
      disabled={disabled}
      onPress={() => editDraft((draft) => stepRatio(draft, id, steps))}
    />
  );
}
