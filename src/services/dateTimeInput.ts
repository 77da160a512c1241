import type { LocalDate } from '@hoopfed/core';

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. An empty string means no value. */
  value: string;
  onChange(value: string): void;
  /** The date on which the picker opens while `value` is empty. */
  initialDate?: LocalDate;
  maximumDate?: LocalDate;
  hasError?: boolean;
}
