import { type ActivityKey, type DateRange, getPlannableRange } from '@copriti/core/activities';
import type { Place } from '@copriti/core/places';
import { type CalendarDate, getRomeDate } from '@copriti/core/time';
import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeDialog } from '@/components/DateTimeDialog';
import { FieldButton } from '@/components/FieldButton';
import { useNow } from '@/contexts/NowContext';
import { SPACING } from '@/theme';
import { TownChooser } from '../places/TownChooser';
import { getPlaceLabel } from '../places/userPlaces';
import { SkiAreaChooser } from '../snow/SkiAreaChooser';
import { useDayNames } from './useDayNames';

const FIELDS = ['place', 'fromDate', 'toDate'] as const;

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
  const now = useNow();
  const limits = getPlannableRange(activityKey, now);
  const [openField, setOpenField] = useState<(typeof FIELDS)[number] | null>(null);
  const closeField = (): void => setOpenField(null);
  const setPlace = ({ id }: Place): void => router.setParams({ placeId: id });

  /** After midnight, a night in progress still has the date of its evening. */
  function formatDate(date: CalendarDate): string {
    return date < getRomeDate(now) ? t('plans.result.tonight') : formatDayTitle(date);
  }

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
          value={field === 'place' ? getPlaceLabel(place) : formatDate(range[field])}
          onPress={() => setOpenField(field)}
        />
      ))}
      {openField === 'place' &&
        (activityKey === 'skiing' ? (
          <SkiAreaChooser onSelect={setPlace} onClose={closeField} />
        ) : (
          <TownChooser title={t('plans.fields.place.title')} onSelect={setPlace} onClose={closeField} />
        ))}
      {openField !== null && openField !== 'place' && (
        <DateTimeDialog
          key={openField}
          mode="date"
          title={t(`plans.fields.${openField}.title`)}
          initialValue={range[openField]}
          minValue={limits.fromDate}
          maxValue={limits.toDate}
          onConfirm={(date) => setDate(openField, date)}
          onClose={closeField}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
