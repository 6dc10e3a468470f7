import type { ReactNode } from "react";
import { Field, type FieldProps, useErrorId } from "./field";
import { SelectControl } from "./select-control";
import type { SelectControlProps } from "./select-options";

export function Select({
  error,
  className,
  ...control
}: FieldProps & SelectControlProps): ReactNode {
  const errorId = useErrorId(error);
  return (
    <Field label={control.label} error={error} errorId={errorId} className={className}>
      <SelectControl {...control} errorId={errorId} />
    </Field>
  );
}
