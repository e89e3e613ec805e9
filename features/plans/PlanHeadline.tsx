import { isNightActivity, type PlanResult } from '@copriti/core/activities';
import { getClothingLevel } from '@copriti/core/advice';
import { getRomeDate, getRomeHour } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useNow } from '@/contexts/NowContext';
import { useFontScale } from '@/contexts/useFontScale';
import { SCREEN_PADDING, SPACING } from '@/theme';
import { VerdictLabel } from './VerdictLabel';
import { useDayNames } from './useDayNames';

const MIN_PORTRAIT_SIZE = 64;
const MAX_PORTRAIT_SIZE = 116;
/** The width of the longest line in any language, such as "10:00–16:00". */
const TEXT_WIDTH = 230;
const END_OF_DAY_HOUR = 24;

export function PlanHeadline({ result: { activityKey, bestDay } }: { result: PlanResult }): ReactNode {
  const { t } = useTranslation();
  const { formatDayTitle } = useDayNames();
  const today = getRomeDate(useNow());
  const freeWidth = useWindowDimensions().width - 2 * SCREEN_PADDING - TEXT_WIDTH * useFontScale('display');
  const { date, verdict, bestHours, scoredHours } = bestDay;
  const hours = bestHours?.hours ?? scoredHours.map(({ hour }) => hour);

  function getHeadline(): string {
    if (!bestHours) return t('plans.result.noHeadline');
    const isTonight = isNightActivity(activityKey) && date <= today;
    const day = isTonight ? t('plans.result.tonight') : formatDayTitle(getRomeDate(bestHours.start));
    const span = { start: getRomeHour(bestHours.start), end: getRomeHour(bestHours.end) || END_OF_DAY_HOUR };
    return `${day},\n${t('plans.hourSpan', span)}`;
  }

  return (
    <View style={styles.row}>
      <View accessible testID="plan-headline" style={styles.texts}>
        <VerdictLabel verdict={verdict} />
        <Text variant="display" style={styles.headline}>
          {getHeadline()}
        </Text>
      </View>
      {freeWidth >= MIN_PORTRAIT_SIZE && (
        <GrandmotherPortrait
          height={Math.min(freeWidth, MAX_PORTRAIT_SIZE)}
          clothingLevel={getClothingLevel(Math.min(...hours.map((hour) => hour.feelsC)))}
          expression={verdict === 'no' ? 'worried' : 'happy'}
        />
      )}
    </View>
  );
}

export function PlanHeadlineSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View style={styles.row}>
        <SkeletonBlock width="50%" height={MAX_PORTRAIT_SIZE} />
        <SkeletonBlock width={MAX_PORTRAIT_SIZE} height={MAX_PORTRAIT_SIZE} />
      </View>
      <SkeletonBlock height={64} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  texts: { flex: 1, gap: SPACING.xs },
  headline: { letterSpacing: -1 },
});
