import { FORECAST_DAY_COUNT } from '@copriti/core/forecast';
import type { Place } from '@copriti/core/places';
import { addDays, type CalendarDate, getRomeDate, listDates } from '@copriti/core/time';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow } from '@/components/Choices';
import { useNow } from '@/contexts/NowContext';
import { useFormatters } from '@/contexts/useFormatters';
import { SCREEN_PADDING, SPACING } from '@/theme';
import { OutingContent } from './OutingContent';
import { SiteFrame } from './SiteFrame';

/** An `initialDate` that is not one of the forecast's dates selects today. */
export function SiteScreen({ site, initialDate }: { site: Place; initialDate?: CalendarDate }): ReactNode {
  const { formatDayName } = useFormatters();
  const today = getRomeDate(useNow());
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const dates = listDates(today, addDays(today, FORECAST_DAY_COUNT - 1));
  const date = dates.find((candidate) => candidate === selectedDate) ?? today;

  return (
    <SiteFrame site={site}>
      <View style={styles.dates}>
        <ChoiceRow
          choices={dates.map((value) => ({ value, label: formatDayName(value, 'short') }))}
          selectedValue={date}
          onSelect={setSelectedDate}
        />
      </View>
      <OutingContent site={site} date={date} />
    </SiteFrame>
  );
}

const styles = StyleSheet.create({
  dates: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xs },
});
