import type { Alert, AlertPhenomenon } from '@copriti/core/alerts';
import { capitalize } from '@copriti/core/locale';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ALERT_COLORS, CARD_RADIUS, SPACING } from '@/theme';
import { AlertDetails } from './AlertDetails';
import { useAlertFormatters } from './useAlertFormatters';

const PHENOMENON_ICONS: Record<AlertPhenomenon, IconName> = {
  flood: 'home-flood',
  landslide: 'landslide-outline',
  storm: 'weather-lightning',
  rain: 'weather-pouring',
  wind: 'weather-windy',
  snow: 'snowflake',
  heat: 'thermometer-high',
  cold: 'thermometer-low',
  fog: 'weather-fog',
  coastal: 'waves',
  fire: 'fire',
  avalanche: 'image-filter-hdr',
};

interface AlertCardProps {
  alert: Alert;
  isInitiallyExpanded: boolean;
}

/** An alert's summary in the colour of its level. A tap shows or hides the details. */
export function AlertCard({ alert, isInitiallyExpanded }: AlertCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatLevel, formatPhenomenon, formatValidity } = useAlertFormatters();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const { background: backgroundColor, text: color } = ALERT_COLORS[alert.level];
  const level = formatLevel(alert);
  const phenomenon = capitalize(formatPhenomenon(alert));
  const validity = formatValidity(alert);
  const issuer = t(`alerts.issuer.${alert.source}.shortName`);

  return (
    <View>
      <Touchable
        aria-label={[level, phenomenon, validity, issuer].join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.card, { backgroundColor }]}
      >
        <View style={styles.row}>
          <Text isEmphasized style={[styles.fill, { color }]}>
            {level}
          </Text>
          <Icon name={PHENOMENON_ICONS[alert.phenomenon]} style={{ color }} />
        </View>
        <Text variant="headline" style={{ color }}>
          {phenomenon}
        </Text>
        <Text style={{ color }}>{validity}</Text>
        <View style={styles.row}>
          <Text variant="caption" style={[styles.fill, { color }]}>
            {issuer}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} style={{ color }} />
        </View>
      </Touchable>
      {isExpanded && <AlertDetails alert={alert} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: CARD_RADIUS },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
});
