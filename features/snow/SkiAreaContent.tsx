import type { Place } from '@copriti/core/places';
import { getSnowReport, renderSnowSentence } from '@copriti/core/snow';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionLabel } from '@/components/SectionLabel';
import { StaleDataNotice } from '@/components/StaleDataNotice';
import { Text } from '@/components/Text';
import { useNow } from '@/contexts/NowContext';
import { useSettings } from '@/contexts/useSettings';
import { SPACING } from '@/theme';
import { AlertBanner } from '../alerts/AlertBanner';
import { useAlerts } from '../alerts/useAlerts';
import { useForecast } from '../forecast/useForecast';
import { TodaySkeleton } from '../today/TodaySkeleton';
import { SkiDayRow } from './SkiDayRow';
import { SnowFooter } from './SnowFooter';
import { useSnowTexts } from './useSnowTexts';

const WINTER_CLOTHING_LEVEL = 5;

export function SkiAreaContent({ skiArea }: { skiArea: Place }): ReactNode {
  const { t } = useTranslation();
  const { formatAmounts } = useSnowTexts();
  const settings = useSettings();
  const now = useNow();
  const forecastQuery = useForecast(skiArea);
  const alerts = useAlerts(skiArea);

  const forecast = forecastQuery.entry?.data;
  if (!forecast)
    return (
      <QueryPlaceholder
        query={forecastQuery}
        header={<AlertBanner place={skiArea} />}
        skeleton={<TodaySkeleton />}
      />
    );

  const report = getSnowReport({ forecast, now, alerts });
  const hasNoSnow = report.noSkiReason === 'noSnow';
  return (
    <ScrollContent isRefreshable>
      <StaleDataNotice query={forecastQuery} />
      <AlertBanner place={skiArea} />
      <View style={styles.summary}>
        <View style={styles.amounts}>
          {formatAmounts(report).map(({ key, value, color }) => (
            <View key={key} accessible aria-label={`${t(`snow.${key}.long`)}, ${value}`}>
              <Text variant="caption" color="textSecondary">
                {t(`snow.${key}.long`)}
              </Text>
              <Text variant="display" color={color}>
                {value}
              </Text>
            </View>
          ))}
        </View>
        <GrandmotherPortrait
          height={112}
          clothingLevel={hasNoSnow ? undefined : WINTER_CLOTHING_LEVEL}
          expression={report.bestDay || hasNoSnow ? 'happy' : 'worried'}
        />
      </View>
      <Text variant="headline">{renderSnowSentence([report], now, settings)}</Text>
      <View style={styles.days}>
        <SectionLabel label={t('snow.week')} />
        {report.skiDays.map((skiDay) => (
          <SkiDayRow
            key={skiDay.day.date}
            placeId={skiArea.id}
            skiDay={skiDay}
            isBest={skiDay === report.bestDay}
          />
        ))}
      </View>
      <SnowFooter fetchedAt={forecast.fetchedAt} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.sm },
  amounts: { flex: 1, gap: SPACING.md },
  days: { gap: 2 },
});
