import type { ReactNode } from "react";
import { DateControl } from "./date-control";
import type { DateControlProps } from "./date-value";
import { Field, type FieldProps, useErrorId } from "./field";

export function DateField({
  error,
  className,
  ...control
}: FieldProps & DateControlProps): ReactNode {
  const errorId = useErrorId(error);
  return (
    <Field label={control.label} error={error} errorId={errorId} className={className}>
      <DateControl {...control} errorId={errorId} />
    </Field>
  );
}
