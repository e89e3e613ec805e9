import { capitalize, getMonthName, getWeekdayName } from '@copriti/core/locale';
import { type CalendarDate, countDaysBetween, getRomeDate } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { useNow } from '@/contexts/NowContext';
import { useSettings } from '@/contexts/useSettings';
import { SPACING } from '@/theme';

interface DayHeaderProps {
  date: CalendarDate;
  isFirst: boolean;
}

export function DayHeader({ date, isFirst }: DayHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useSettings();
  const relativeName = [t('common.today.long'), t('common.tomorrow')][
    countDaysBetween(getRomeDate(useNow()), date)
  ];
  const fullDate = t('forecast.hourly.date', {
    weekday: getWeekdayName(date, language, 'long'),
    dayOfMonth: new Date(date).getUTCDate(),
    month: getMonthName(date, language),
  });

  return (
    <View style={!isFirst && styles.laterHeader}>
      <SectionLabel label={relativeName ? `${relativeName}, ${fullDate}` : capitalize(fullDate)} />
    </View>
  );
}

const styles = StyleSheet.create({
  laterHeader: { paddingTop: SPACING.xl },
});
