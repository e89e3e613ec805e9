import type { Place } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useSettings, useUpdateSettings } from '@/contexts/useSettings';
import { useFollowMe } from '../location/useFollowMe';
import { TownSearch } from '../places/TownSearch';
import { useSavePlace } from '../places/useSavedPlaces';
import { type StepProps, StepScreen } from './StepScreen';

/** A town is optional only once follow me has found one. */
export function TownStep({ navigation }: StepProps): ReactNode {
  const { t } = useTranslation();
  const { followMe, currentPlace } = useSettings();
  const updateSettings = useUpdateSettings();
  const { description } = useFollowMe();
  const savePlace = useSavePlace();

  function completeWithTown(town: Place): void {
    updateSettings({ selectedPlaceId: town.id });
    navigation.completeStep();
  }

  return (
    <StepScreen
      navigation={navigation}
      actions={currentPlace && <Button label={t('onboarding.skipTown')} onPress={navigation.completeStep} />}
    >
      <Text role="heading" variant="headline">
        {t(currentPlace ? 'onboarding.homeQuestion' : 'onboarding.townQuestion')}
      </Text>
      {followMe && <Notice icon="near-me" message={description} />}
      <TownSearch onSelect={(town) => savePlace(town, { onSuccess: () => completeWithTown(town) })} />
    </StepScreen>
  );
}
