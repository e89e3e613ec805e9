import type { ReactNode } from 'react';
import { TextField } from '@/components/TextField';
import type { DateTimePicker, DateTimePickerProps } from '@/services/pickers/DateTimePicker';
import { calendarDateSchema, clockTimeSchema } from '@/services/timeSchemas';

const VALUE_SCHEMAS = { date: calendarDateSchema, time: clockTimeSchema };

function TextPicker({ mode, value, minValue, maxValue, onChange }: DateTimePickerProps): ReactNode {
  function handleChangeText(text: string): void {
    const isInRange = text >= (minValue ?? text) && text <= (maxValue ?? text);
    if (VALUE_SCHEMAS[mode].safeParse(text).success && isInRange) onChange(text);
  }

  return <TextField testID="date-time-picker" defaultValue={value} onChangeText={handleChangeText} />;
}

/** Stands in for the native pickers in the browser and in Jest. Like them, it reports valid values only. */
export const textDateTimePicker: DateTimePicker = { isDialog: false, Picker: TextPicker };
