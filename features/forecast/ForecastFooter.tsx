import { capitalize } from '@copriti/core/locale';
import type { IsoInstant } from '@copriti/core/time';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/contexts/useFormatters';

const OPEN_METEO_URL = 'https://open-meteo.com/';

/** The update time, and the linked credit that Open-Meteo's licence requires beside its data. */
export function ForecastFooter({ fetchedAt }: { fetchedAt: IsoInstant }): ReactNode {
  const { t } = useTranslation();
  const { formatUpdateAge } = useFormatters();
  const updateAge = capitalize(formatUpdateAge(fetchedAt));
  return (
    <Touchable
      role="link"
      aria-label={`${updateAge}. ${t('forecast.credit')}`}
      onPress={() => openURL(OPEN_METEO_URL)}
      style={styles.footer}
    >
      <Text variant="caption" color="textSecondary">
        {updateAge}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t('forecast.credit')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { justifyContent: 'flex-end' },
});
