export type ChoiceValue = string | number | boolean | null;

export interface ChoiceOption<Value extends ChoiceValue = string> {
  value: Value;
  label: string;
  /** Shown and searched in a SelectSheet only. */
  description?: string | null;
}

export interface SingleChoiceProps<Value extends ChoiceValue> {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
