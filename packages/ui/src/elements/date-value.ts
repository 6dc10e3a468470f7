import dayjs from "dayjs";
import type { Validity } from "./field";

export type DateControlProps = Validity & {
  label: string;
  /** A day on the local calendar, as YYYY-MM-DD. */
  value: string;
  /** The same day in words, for controls that don't write it themselves. */
  text: string;
  onChange: (value: string) => void;
};

type PickerValue = { value: Date; onValueChange: (event: unknown, date: Date) => void };

/** The native pickers speak in instants. Both directions stay in local time. */
export function toPickerValue({ value, onChange }: DateControlProps): PickerValue {
  return {
    value: dayjs(value).toDate(),
    onValueChange: (_event, date) => onChange(dayjs(date).format("YYYY-MM-DD")),
  };
}
