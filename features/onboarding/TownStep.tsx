import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/Text';
import { TownSearch } from '../places/TownSearch';
import { useSavePlace } from '../places/useSavedPlaces';
import { type StepProps, StepScreen } from './StepScreen';

export function TownStep({ navigation }: StepProps): ReactNode {
  const { t } = useTranslation();
  const savePlace = useSavePlace();
  return (
    <StepScreen navigation={navigation}>
      <Text role="heading" variant="headline">
        {t('onboarding.townQuestion')}
      </Text>
      <TownSearch onSelect={(town) => savePlace(town, { onSuccess: navigation.completeStep })} />
    </StepScreen>
  );
}
