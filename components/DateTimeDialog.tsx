import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useSettings } from '@/contexts/useSettings';
import type { DateTimeRange } from '@/services/pickers/DateTimePicker';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface DateTimeDialogProps extends DateTimeRange {
  title: string;
  initialValue: string;
  onConfirm: (value: string) => void;
  /** Called on cancellation, and before `onConfirm`. */
  onClose: () => void;
}

/** The native date or time picker, open for as long as it is mounted. */
export function DateTimeDialog({
  title,
  initialValue,
  onConfirm,
  onClose,
  ...range
}: DateTimeDialogProps): ReactNode {
  const { t } = useTranslation();
  const { isDialog, Picker } = useServices().dateTimePicker;
  const { language } = useSettings();
  const { scheme } = useTheme();
  const [value, setValue] = useState(initialValue);

  function confirmValue(confirmedValue: string): void {
    onClose();
    onConfirm(confirmedValue);
  }

  const picker = (
    <Picker
      {...range}
      value={value}
      language={language}
      scheme={scheme}
      onChange={isDialog ? confirmValue : setValue}
      onDismiss={onClose}
    />
  );
  if (isDialog) return picker;
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.picker}>{picker}</View>
      <Button label={t('common.done')} onPress={() => confirmValue(value)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
