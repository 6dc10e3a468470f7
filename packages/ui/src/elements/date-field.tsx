import type { ReactNode } from "react";
import { DateControl } from "./date-control";
import type { DateControlProps } from "./date-value";
import { Field, type FieldProps } from "./field";

export function DateField({
  error,
  className,
  ...control
}: FieldProps & DateControlProps): ReactNode {
  return (
    <Field label={control.label} error={error} className={className}>
      {(validity) => <DateControl {...control} {...validity} />}
    </Field>
  );
}
