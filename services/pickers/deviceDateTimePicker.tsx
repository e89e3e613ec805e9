import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import type { DateTimePicker, DateTimePickerProps } from './DateTimePicker';
import { fromPickerDate, toPickerDate } from './pickerValues';

function renderNativePicker({
  mode,
  value,
  minValue,
  maxValue,
  language,
  scheme,
  onChange,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const iosDisplay = mode === 'date' ? 'inline' : 'spinner';
  return (
    <NativeDateTimePicker
      mode={mode}
      display={Platform.OS === 'ios' ? iosDisplay : 'default'}
      value={toPickerDate(value, mode)}
      minimumDate={minValue ? toPickerDate(minValue, mode) : undefined}
      maximumDate={maxValue ? toPickerDate(maxValue, mode) : undefined}
      locale={language}
      themeVariant={scheme}
      onValueChange={(_event, date) => onChange(fromPickerDate(date, mode))}
      onDismiss={onDismiss}
    />
  );
}

/** Keeps the props of the first render: a new callback would reopen the dialog and reset the user's selection. */
function AndroidDialog(props: DateTimePickerProps): ReactNode {
  const [dialog] = useState(() => renderNativePicker(props));
  return dialog;
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { isDialog: true, Picker: AndroidDialog }
    : { isDialog: false, Picker: renderNativePicker };
