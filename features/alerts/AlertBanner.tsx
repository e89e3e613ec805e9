import type { Alert } from '@copriti/core/alerts';
import type { Place } from '@copriti/core/places';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { sharedStyles } from '@/components/sharedStyles';
import { useNow } from '@/contexts/NowContext';
import { useIsLargeText } from '@/contexts/useFontScale';
import { ALERT_COLORS } from '@/theme';
import { AlertCheckNotice } from './AlertCheckNotice';
import { selectBannerAlert } from './selectBannerAlert';
import { useAlertFormatters } from './useAlertFormatters';
import { useAlertCheck } from './useAlerts';

/** What fits on one line of a narrow phone without a count of other alerts. */
const MAX_LINE_LENGTH = 26;

interface AlertButtonProps {
  alert: Alert;
  otherCount: number;
  onPress: () => void;
}

function AlertButton({ alert, otherCount, onPress }: AlertButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatLevel, formatPhenomenon, formatStart } = useAlertFormatters();
  const isLargeText = useIsLargeText();
  const { background: backgroundColor, text: color } = ALERT_COLORS[alert.level];
  const heading = [formatLevel(alert), formatStart(alert)].filter(Boolean).join(' ');
  const phenomenon = formatPhenomenon(alert);
  const isOneLine = !isLargeText && otherCount === 0 && (heading + phenomenon).length <= MAX_LINE_LENGTH;
  const otherLabels = otherCount > 0 ? [t('alerts.otherCount', { otherCount })] : [];

  return (
    <Touchable
      testID="alert-banner"
      aria-label={[heading, phenomenon, ...otherLabels].join(', ')}
      onPress={onPress}
      style={[sharedStyles.banner, { backgroundColor }]}
    >
      <Icon name="alert" style={{ color }} />
      <Text style={[styles.summary, { color }]}>
        <Text isEmphasized style={{ color }}>
          {heading}
        </Text>
        {isOneLine ? ' · ' : '\n'}
        {phenomenon}
      </Text>
      {otherCount > 0 && <Text isEmphasized style={{ color }}>{`+${otherCount}`}</Text>}
      <Icon name="chevron-right" style={{ color }} />
    </Touchable>
  );
}

/** The main alert for `place`, and a notice when alerts could not be checked. Empty when all is clear. */
export function AlertBanner({ place }: { place: Place }): ReactNode {
  const router = useRouter();
  const { alerts, status } = useAlertCheck(place);
  const alert = selectBannerAlert(alerts, useNow());
  return (
    <>
      {alert && (
        <AlertButton
          alert={alert}
          otherCount={alerts.length - 1}
          onPress={() =>
            router.navigate({ pathname: '/place/[placeId]/alerts', params: { placeId: place.id } })
          }
        />
      )}
      <AlertCheckNotice status={status} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
});
