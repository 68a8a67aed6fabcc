import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

export interface DateControlProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:MM`, or empty. */
  value: string;
  /** The value as the user reads it, or a prompt when there is none. */
  text: string;
  language: string;
  maxDate?: string;
  onChange(value: string): void;
}

/** Inputs that have no single implementation for phones and browsers. */
export interface Controls {
  /** Fills the inside of a field's frame. */
  DateControl: ComponentType<DateControlProps>;
  /** A text input that keeps its sheet above the keyboard. */
  SheetInput: ComponentType<TextInputProps>;
}
