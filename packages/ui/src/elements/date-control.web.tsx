import type { ReactNode } from "react";
import type { DateControlProps } from "./date-value";
import { CONTROL_FRAME } from "./field";

export function DateControl({ label, value, onChange }: DateControlProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      defaultValue={value}
      onChange={(event) => onChange(event.target.value)}
      className={`${CONTROL_FRAME} w-full px-3 font-sans text-base text-foreground`}
    />
  );
}
