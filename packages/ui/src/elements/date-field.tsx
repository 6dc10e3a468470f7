import type { ReactNode } from "react";
import { Platform } from "react-native";
import { DateControl } from "./date-control";
import type { DateControlProps } from "./date-value";
import { Field, type FieldProps } from "./field";
import { Caption } from "./text";

export function DateField({
  error,
  className,
  ...control
}: FieldProps & DateControlProps): ReactNode {
  // Only Android's control shows the date in the app's own words.
  const isInFigures = Platform.OS !== "android";
  return (
    <Field
      note={
        isInFigures &&
        error === undefined &&
        control.value !== "" && <Caption>{control.text}</Caption>
      }
      label={control.label}
      error={error}
      className={className}
    >
      {(validity) => <DateControl {...control} {...validity} />}
    </Field>
  );
}
