import type { Place } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useSettings } from '@/contexts/useSettings';
import { useFollowMe } from '../location/useFollowMe';
import { TownSearch } from '../places/TownSearch';
import { useSavePlace } from '../places/useSavedPlaces';
import { type StepProps, StepScreen } from './StepScreen';

/** A town is optional only once follow me has found one. */
export function TownStep({
  navigation,
  onComplete,
}: StepProps & { onComplete: (town: Place) => void }): ReactNode {
  const { t } = useTranslation();
  const { followMe, currentPlace } = useSettings();
  const { description } = useFollowMe();
  const savePlace = useSavePlace();

  return (
    <StepScreen
      navigation={navigation}
      actions={
        currentPlace && <Button label={t('onboarding.skipTown')} onPress={() => onComplete(currentPlace)} />
      }
    >
      <Text role="heading" variant="headline">
        {t(currentPlace ? 'onboarding.homeQuestion' : 'onboarding.townQuestion')}
      </Text>
      {followMe && <Notice icon="near-me" message={description} />}
      <TownSearch onSelect={(town) => savePlace(town, { onSuccess: () => onComplete(town) })} />
    </StepScreen>
  );
}
