import { renderSentence } from '@copriti/core/sentences';
import { type Destination, type SunnyTripAdvice, TRIP_CATALOG, type TripMode } from '@copriti/core/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useSettings } from '@/contexts/useSettings';
import { useAlerts } from '../alerts/useAlerts';
import { DestinationRow } from './DestinationRow';
import { findTripAlert } from './findTripAlert';

/** `sentence` recommends `destination`, so an alert there replaces it. */
function TripHeadline({ sentence, destination }: { sentence: string; destination: Destination }): ReactNode {
  const { t } = useTranslation();
  const alert = findTripAlert(useAlerts(destination.place), destination.day.date);
  return <Text variant="headline">{alert ? t('trips.destinationAlert') : sentence}</Text>;
}

export function DestinationList({ advice, mode }: { advice: SunnyTripAdvice; mode: TripMode }): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const [bestDestination] = advice.destinations;
  return (
    <>
      {bestDestination && (
        <TripHeadline
          sentence={renderSentence(TRIP_CATALOG, advice.headline, settings)}
          destination={bestDestination}
        />
      )}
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
