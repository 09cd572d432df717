export type RangeInputProps = {
  label: string;
  value: number;
  /** The formatted value, shown beside the label and spoken by screen readers. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  /** Called once when the user releases the thumb. */
  onCommit?: (value: number) => void;
  testID?: string;
};
