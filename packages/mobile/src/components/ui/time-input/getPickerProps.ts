import type { TimeInputProps } from "./timeInputProps";

/** The native pickers edit a Date. In UTC, no daylight saving change can shift its time. */
export function getPickerProps({ value, onChange }: TimeInputProps) {
  return {
    mode: "time",
    timeZoneName: "UTC",
    value: new Date(`2000-01-01T${value}:00Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;
}
