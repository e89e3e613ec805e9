import { type Forecast, getUpcomingDays } from '@copriti/core/forecast';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/contexts/NowContext';
import { useTheme } from '@/contexts/ThemeContext';
import { DaySummary, useDescribeDay } from '../forecast/DaySummary';

export function WeekSection({ placeId, forecast }: { placeId: string; forecast: Forecast }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const describeDay = useDescribeDay();
  const days = getUpcomingDays(forecast, useNow());
  return (
    <View>
      <SectionLabel
        label={t('forecast.week.title')}
        onPress={() => router.navigate(`/place/${placeId}/week`)}
      />
      {days.map((day) => (
        <Touchable
          key={day.date}
          onPress={() => router.navigate(`/place/${placeId}/hours?date=${day.date}`)}
          aria-label={describeDay(day)}
          style={[styles.row, { borderColor: colors.divider }]}
        >
          <DaySummary day={day} days={days} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', borderBottomWidth: 1 },
});
