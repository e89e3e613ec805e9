import { type ActivityKey, type DateRange, getPlannableRange } from '@copriti/core/activities';
import type { Place, PlaceKind } from '@copriti/core/places';
import type { CalendarDate } from '@copriti/core/time';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DatePicker } from '@/components/DatePicker';
import { FieldButton } from '@/components/FieldButton';
import { useNow } from '@/contexts/NowContext';
import { SPACING } from '@/theme';
import { TownChooser } from '../places/TownChooser';
import { getPlaceLabel, TOWN_KINDS } from '../places/userPlaces';
import { useDayNames } from './useDayNames';

const FIELDS = ['place', 'fromDate', 'toDate'] as const;
const SKIING_KINDS: readonly PlaceKind[] = ['skiArea'];

interface PlanControlsProps {
  activityKey: ActivityKey;
  place: Place;
  range: DateRange;
}

/** Edits the route's parameters. */
export function PlanControls({ activityKey, place, range }: PlanControlsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayTitle } = useDayNames();
  const router = useRouter();
  const limits = getPlannableRange(activityKey, useNow());
  const [openField, setOpenField] = useState<(typeof FIELDS)[number] | null>(null);

  function setDate(field: keyof DateRange, date: CalendarDate): void {
    const newRange = { ...range, [field]: date };
    router.setParams(newRange.fromDate <= newRange.toDate ? newRange : { fromDate: date, toDate: date });
  }

  return (
    <View style={styles.row}>
      {FIELDS.map((field) => (
        <FieldButton
          key={field}
          label={t(`plans.fields.${field}.label`)}
          value={field === 'place' ? getPlaceLabel(place) : formatDayTitle(range[field])}
          onPress={() => setOpenField(field)}
        />
      ))}
      {openField === 'place' && (
        <TownChooser
          title={t('plans.fields.place.title')}
          kinds={activityKey === 'skiing' ? SKIING_KINDS : TOWN_KINDS}
          onSelect={({ id }) => router.setParams({ placeId: id })}
          onClose={() => setOpenField(null)}
        />
      )}
      {openField !== null && openField !== 'place' && (
        <DatePicker
          title={t(`plans.fields.${openField}.title`)}
          date={range[openField]}
          minDate={limits.fromDate}
          maxDate={limits.toDate}
          onConfirm={(date) => setDate(openField, date)}
          onClose={() => setOpenField(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
