import type { IconSource } from './Icon';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconSource;
}

/** The props of every single-choice control. */
export interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
