export type ChoiceOption<Value> = { value: Value; label: string; language?: string };

export type ChoiceProps<Value> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Each option's testID is `<testIDPrefix>-<value>`. */
  testIDPrefix?: string;
};
