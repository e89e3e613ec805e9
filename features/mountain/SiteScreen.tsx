import { getAdviceDate } from '@copriti/core/advice';
import { listForecastDates } from '@copriti/core/forecast';
import type { Place } from '@copriti/core/places';
import type { CalendarDate } from '@copriti/core/time';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DayChoiceRow } from '@/components/DayChoiceRow';
import { useNow } from '@/contexts/NowContext';
import { SCREEN_PADDING, SPACING } from '@/theme';
import { OutingContent } from './OutingContent';
import { SiteFrame } from './SiteFrame';

/** An `initialDate` that is not one of the forecast's dates selects today, or tomorrow from 22:00. */
export function SiteScreen({ site, initialDate }: { site: Place; initialDate?: CalendarDate }): ReactNode {
  const now = useNow();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const date = listForecastDates(now).find((candidate) => candidate === selectedDate) ?? getAdviceDate(now);

  return (
    <SiteFrame site={site}>
      <View style={styles.dates}>
        <DayChoiceRow selectedDate={date} onSelect={setSelectedDate} />
      </View>
      <OutingContent site={site} date={date} />
    </SiteFrame>
  );
}

const styles = StyleSheet.create({
  dates: { paddingHorizontal: SCREEN_PADDING, paddingBottom: SPACING.xs },
});
