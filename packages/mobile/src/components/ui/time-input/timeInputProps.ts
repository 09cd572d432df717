import type { WallClockTime } from "@/lib/wallClockTime";

export type TimeInputProps = {
  /** Names the input for screen readers. */
  label: string;
  value: WallClockTime;
  onChange: (value: WallClockTime) => void;
  testID?: string;
};
