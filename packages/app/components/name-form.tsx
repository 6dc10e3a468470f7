import { trySaving } from "@splitter/app/feedback/try-saving";
import { describeInputProblem } from "@splitter/app/wording/input-problems";
import { type Parsed, parseParticipantName } from "@splitter/core";
import { Button, TextField, type TextFieldProps } from "@splitter/ui";
import { type ReactNode, useState } from "react";

type NameFormProps = Pick<TextFieldProps, "label" | "hideLabel" | "placeholder" | "autoFocus"> & {
  buttonLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Without it, the name is a person's. */
  parse?: (text: string) => Parsed<string>;
  /** Throws if the name was not stored. */
  save: (name: string) => void;
};

export function NameForm({
  buttonLabel,
  parse = parseParticipantName,
  save,
  onChangeText,
  ...field
}: NameFormProps): ReactNode {
  const [error, setError] = useState<string>();
  const submit = (): void => {
    const name = parse(field.value);
    if (name.ok) trySaving(() => save(name.value), setError);
    else setError(describeInputProblem(name));
  };

  return (
    <TextField
      {...field}
      error={error}
      autoCapitalize="words"
      enterKeyHint="done"
      onSubmitEditing={submit}
      onChangeText={(text) => {
        setError(undefined);
        onChangeText(text);
      }}
      beside={<Button label={buttonLabel} variant="secondary" className="px-4" onPress={submit} />}
    />
  );
}
