import type { ReactNode } from "react";
import { Field, type FieldProps } from "./field";
import { SelectControl } from "./select-control";
import type { SelectControlProps } from "./select-options";

export function Select({
  error,
  className,
  ...control
}: FieldProps & SelectControlProps): ReactNode {
  return (
    <Field label={control.label} error={error} className={className}>
      {(validity) => <SelectControl {...control} {...validity} />}
    </Field>
  );
}
