import type { IconName } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

/** The props of every control that picks one of several values. */
export interface ChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
