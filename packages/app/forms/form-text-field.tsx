import { TextField, type TextFieldProps } from "@splitter/ui";
import type { ReactNode } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";

/** Long enough that "0" on the way to "0.5" never shows as an error. */
export const ERROR_DELAY_MS = 500;

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<
  TextFieldProps,
  "value" | "onChangeText" | "error"
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  /** Runs after the user, and only the user, changed the text. */
  onTyped?: (text: string) => void;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onTyped,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const onChangeText = (text: string): void => {
    field.onChange(text);
    // A field counts as touched once it is typed in, and not when the focus passes through it.
    if (!fieldState.isTouched) field.onBlur();
    onTyped?.(text);
  };
  return (
    <TextField
      {...props}
      value={field.value ?? ""}
      error={fieldState.error?.message}
      onChangeText={onChangeText}
    />
  );
}
