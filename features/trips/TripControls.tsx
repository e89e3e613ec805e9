import { listTripDates, TRIP_MODES } from '@copriti/core/trips';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Choice, ChoiceList } from '@/components/Choices';
import { FieldButton } from '@/components/FieldButton';
import { Sheet } from '@/components/Sheet';
import { useNow } from '@/contexts/NowContext';
import { SPACING } from '@/theme';
import { TownChooser } from '../places/TownChooser';
import { getPlaceLabel } from '../places/userPlaces';
import { useDayNames } from '../plans/useDayNames';
import type { TripForm } from './TripForm';

const FIELDS = ['start', 'date', 'mode'] as const;
type Field = (typeof FIELDS)[number];

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

function ChoiceSheet<Value>({ title, onSelect, onClose, ...listProps }: ChoiceSheetProps<Value>): ReactNode {
  function selectValue(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ChoiceList {...listProps} onSelect={selectValue} />
    </Sheet>
  );
}

export function TripControls({ form }: { form: TripForm }): ReactNode {
  const { t } = useTranslation();
  const { formatDayTitle } = useDayNames();
  const now = useNow();
  const [openField, setOpenField] = useState<Field | null>(null);
  const closeSheet = (): void => setOpenField(null);
  const values: Record<Field, string> = {
    start: getPlaceLabel(form.start),
    date: formatDayTitle(form.date),
    mode: t(`trips.mode.${form.mode}.value`),
  };

  return (
    <>
      <View style={styles.row}>
        {FIELDS.map((field) => (
          <FieldButton
            key={field}
            label={t(`trips.${field}.label`)}
            value={values[field]}
            onPress={() => setOpenField(field)}
          />
        ))}
      </View>
      {openField === 'start' && (
        <TownChooser title={t('trips.start.title')} onSelect={form.setStart} onClose={closeSheet} />
      )}
      {openField === 'date' && (
        <ChoiceSheet
          title={t('trips.date.title')}
          choices={listTripDates(now).map((date) => ({ value: date, label: formatDayTitle(date) }))}
          selectedValue={form.date}
          onSelect={form.setDate}
          onClose={closeSheet}
        />
      )}
      {openField === 'mode' && (
        <ChoiceSheet
          title={t('trips.mode.title')}
          choices={TRIP_MODES.map((mode) => ({ value: mode, label: t(`trips.mode.${mode}.choice`) }))}
          selectedValue={form.mode}
          onSelect={form.setMode}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
