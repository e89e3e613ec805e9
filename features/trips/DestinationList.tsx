import { renderSentence } from '@copriti/core/sentences';
import { type SunnyTripAdvice, TRIP_CATALOG, type TripMode } from '@copriti/core/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useSettings } from '@/contexts/useSettings';
import { DestinationRow } from './DestinationRow';

export function DestinationList({ advice, mode }: { advice: SunnyTripAdvice; mode: TripMode }): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  return (
    <>
      <Text variant="headline">{renderSentence(TRIP_CATALOG, advice.headline, settings)}</Text>
      {mode === 'motorbike' && <Notice icon="road-variant" message={t('trips.roadNotice')} />}
      {!advice.isComplete && <Notice icon="help-circle-outline" message={t('trips.incompleteNotice')} />}
      <View>
        {advice.destinations.map((destination) => (
          <DestinationRow key={destination.place.id} destination={destination} />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('trips.method')}
      </Text>
    </>
  );
}
