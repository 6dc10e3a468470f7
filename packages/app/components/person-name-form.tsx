import { parsePersonName } from "@splitter/core";
import { Button, TextField } from "@splitter/ui";
import { type ReactNode, useState } from "react";
import { trySaving } from "./try-saving";

type PersonNameFormProps = {
  label: string;
  buttonLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Throws if the name was not stored. */
  save: (name: string) => void;
  autoFocus?: boolean;
};

export function PersonNameForm({
  buttonLabel,
  save,
  onChangeText,
  ...field
}: PersonNameFormProps): ReactNode {
  const [error, setError] = useState<string>();
  const submit = (): void => {
    const name = parsePersonName(field.value);
    if (name.ok) trySaving(() => save(name.value), setError);
    else setError(name.message);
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
