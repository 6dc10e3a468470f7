import { t } from "@lingui/core/macro";
import { setupAtom } from "@splitter/app/atoms/setup";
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
import { atom, useAtomValue } from "jotai";
import { type ReactNode, useId, useState } from "react";
import { View } from "react-native";
import { useEditSetup } from "./use-edit-setup";

/** For a wrapping row: the controls keep to its right, and an error takes a line of its own. */
export function RatioStepper({ id, name }: NamedParticipant): ReactNode {
  const editSetup = useEditSetup();
  const [textAtom] = useState(() => atom((get) => ratioTextOf(get(setupAtom), id)));
  const text = useAtomValue(textAtom);
  const ratio = parseRatio(text);
  const errorId = useId();
  return (
    <>
      <View className="ml-auto flex-row items-center gap-1">
        <StepButton id={id} name={name} steps={-1} disabled={ratio.ok && ratio.value === 0} />
        <TextField
          label={t`Ratio for ${name}`}
          hideLabel
          numeric
          digitsWide
          enterKeyHint="done"
          value={text}
          outsideErrorId={ratio.ok ? undefined : errorId}
          onChangeText={(typed) => editSetup((setup) => setRatioText(setup, id, typed))}
        />
        <StepButton
          id={id}
          name={name}
          steps={1}
          disabled={ratio.ok && ratio.value === MAX_RATIO}
        />
      </View>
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
  const editSetup = useEditSetup();
  return (
    <Button
      label={steps > 0 ? t`Raise ratio for ${name}` : t`Lower ratio for ${name}`}
      icon={steps > 0 ? PlusIcon : MinusIcon}
      iconOnly
      variant="secondary"
      repeatable
      disabled={disabled}
      onPress={() => editSetup((setup) => stepRatio(setup, id, steps))}
    />
  );
}
