/** The props of a control that selects exactly one of its options. */
export interface ChoiceProps<Value extends string | number> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}
