import type { ComponentType } from 'react';
import type { ColorScheme } from '@/theme';

/** `CalendarDate` values in `date` mode, `ClockTime` values in `time` mode. */
export interface DateTimeRange {
  mode: 'date' | 'time';
  minValue?: string;
  maxValue?: string;
}

export interface DateTimePickerProps extends DateTimeRange {
  value: string;
  language: string;
  scheme: ColorScheme;
  onChange: (value: string) => void;
  /** Called by a dialog alone. */
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** A dialog reports one `onChange` when confirmed. Otherwise the picker is an inline view that reports each change. */
  isDialog: boolean;
  Picker: ComponentType<DateTimePickerProps>;
}
