import { getClothingLevel } from '@copriti/core/advice';
import type { Outing } from '@copriti/core/mountain';
import { type EpochMs, getRomeClockTime } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { Text } from '@/components/Text';
import { useNow } from '@/contexts/NowContext';
import { useIsLargeText } from '@/contexts/useFontScale';
import { SPACING } from '@/theme';
import { VerdictLabel } from '../plans/VerdictLabel';

interface OutingProps {
  outing: Outing;
}

function ReturnTime({ verdict, returnTime }: { verdict: 'good' | 'fair'; returnTime: EpochMs }): ReactNode {
  const { t } = useTranslation();
  const time = getRomeClockTime(returnTime);
  const verdictName = t(`mountain.verdicts.${verdict}`);
  return (
    <View accessible aria-label={`${verdictName}. ${t('mountain.returnBy')} ${time}`}>
      <VerdictLabel verdict={verdict} label={verdictName} />
      <Text variant="caption" color="textSecondary" style={styles.timeLabel}>
        {t('mountain.returnBy')}
      </Text>
      <Text variant="temperature" numberOfLines={1} adjustsFontSizeToFit style={styles.time}>
        {time}
      </Text>
    </View>
  );
}

function Warning({ outing: { returnTime, returnReason, sentenceKey } }: OutingProps): ReactNode {
  const { t } = useTranslation();
  const isReturnPast = useNow() >= returnTime;
  // Beside another hazard, a return time near sunset would read as permission to stay out all day.
  const hasReturnTime = isReturnPast || returnReason === 'storm' || sentenceKey === 'sunsetTooClose';
  const time = getRomeClockTime(returnTime);
  return (
    <>
      <Text role="heading" variant="display" color="danger">
        {t(isReturnPast ? 'mountain.descendNow' : 'mountain.verdicts.no')}
      </Text>
      {hasReturnTime && (
        <Text color="textSecondary">
          {t(`mountain.returnTime.${isReturnPast ? 'past' : 'upcoming'}`, { time })}
        </Text>
      )}
    </>
  );
}

export function OutingHeadline({ outing }: OutingProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { verdict } = outing;
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        {(verdict === 'good' || verdict === 'fair') && (
          <ReturnTime verdict={verdict} returnTime={outing.returnTime} />
        )}
        {verdict === 'no' && <Warning outing={outing} />}
        {verdict === 'unknown' && (
          <Text role="heading" variant="display" color="textSecondary">
            {t('mountain.verdicts.unknown')}
          </Text>
        )}
      </View>
      <GrandmotherPortrait
        height={isLargeText ? 80 : 104}
        clothingLevel={getClothingLevel(outing.minFeelsC)}
        expression={verdict === 'good' ? 'happy' : 'worried'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 128 },
  fill: { flex: 1 },
  timeLabel: { marginTop: SPACING.sm },
  time: { letterSpacing: -3 },
});
