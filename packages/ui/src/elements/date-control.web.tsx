import type { ReactNode } from "react";
import type { DateControlProps } from "./date-value";
import { ariaValidity, controlFrame } from "./field";

export function DateControl({ label, value, onChange, errorId }: DateControlProps): ReactNode {
  return (
    <input
      type="date"
      aria-label={label}
      {...ariaValidity({ errorId })}
      max="9999-12-31"
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className={controlFrame({ errorId }, "w-full px-3 font-sans text-base text-foreground")}
    />
  );
}
