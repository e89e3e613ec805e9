import { listTripDates, TRIP_MODES } from '@copriti/core/trips';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceList } from '@/components/Choices';
import { FieldButton } from '@/components/FieldButton';
import { Sheet } from '@/components/Sheet';
import { useNow } from '@/contexts/NowContext';
import { useFormatters } from '@/contexts/useFormatters';
import { SPACING } from '@/theme';
import { TownChooser } from '../places/TownChooser';
import { getPlaceLabel } from '../places/userPlaces';
import type { TripForm } from './TripForm';

const FIELDS = ['start', 'date', 'mode'] as const;
type Field = (typeof FIELDS)[number];

export function TripControls({ form }: { form: TripForm }): ReactNode {
  const { t } = useTranslation();
  const { formatDayName } = useFormatters();
  const now = useNow();
  const [openField, setOpenField] = useState<Field | null>(null);
  const closeSheet = (): void => setOpenField(null);
  const values: Record<Field, string> = {
    start: getPlaceLabel(form.start),
    date: formatDayName(form.date, 'long'),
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
        <Sheet title={t('trips.date.title')} onClose={closeSheet}>
          <ChoiceList
            choices={listTripDates(now).map((date) => ({ value: date, label: formatDayName(date, 'long') }))}
            selectedValue={form.date}
            onSelect={(date) => {
              form.setDate(date);
              closeSheet();
            }}
          />
        </Sheet>
      )}
      {openField === 'mode' && (
        <Sheet title={t('trips.mode.title')} onClose={closeSheet}>
          <ChoiceList
            choices={TRIP_MODES.map((mode) => ({ value: mode, label: t(`trips.mode.${mode}.choice`) }))}
            selectedValue={form.mode}
            onSelect={(mode) => {
              form.setMode(mode);
              closeSheet();
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    paddingTop: SPACING.sm,
  },
});
