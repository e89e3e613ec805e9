import { getClothingLevel } from '@copriti/core/advice';
import type { Outing } from '@copriti/core/mountain';
import { getRomeClockTime } from '@copriti/core/time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GrandmotherPortrait } from '@/components/GrandmotherPortrait';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useNow } from '@/contexts/NowContext';
import { useIsLargeText } from '@/contexts/useFontScale';
import { SPACING } from '@/theme';

interface OutingProps {
  outing: Outing;
}

function ReturnTime({ outing: { verdict, returnTime } }: OutingProps): ReactNode {
  const { t } = useTranslation();
  const time = getRomeClockTime(returnTime);
  const verdictName = t(`mountain.verdicts.${verdict}`);
  const color = verdict === 'good' ? 'success' : 'text';
  return (
    <View accessible aria-label={`${verdictName}. ${t('mountain.returnBy')} ${time}`}>
      <View style={styles.verdict}>
        <Icon name={verdict === 'good' ? 'check-circle' : 'alert-circle-outline'} size={20} color={color} />
        <Text color={color} isEmphasized style={styles.fill}>
          {verdictName}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary">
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
        {(verdict === 'good' || verdict === 'fair') && <ReturnTime outing={outing} />}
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
  verdict: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: SPACING.sm },
  time: { letterSpacing: -3 },
});
