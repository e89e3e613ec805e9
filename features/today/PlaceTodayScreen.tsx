import type { Place } from '@copriti/core/places';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useUpdateSettings } from '@/contexts/useSettings';
import { useSavedPlaces, useSavePlace } from '../places/useSavedPlaces';
import { getPlaceLabel } from '../places/userPlaces';
import { TodayContent } from './TodayContent';

/** Today for any place, with a button that saves a town and makes it the selected one. */
export function PlaceTodayScreen({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const savePlace = useSavePlace();
  const updateSettings = useUpdateSettings();
  const isSaved = useSavedPlaces().some(({ id }) => id === place.id);

  function showOnTodayTab(): void {
    updateSettings({ selectedPlaceId: place.id });
    router.dismissTo('/');
  }

  const saveButton = (
    <Button label={t('places.save')} onPress={() => savePlace(place, { onSuccess: showOnTodayTab })} />
  );
  return (
    <Screen
      title={getPlaceLabel(place)}
      hasBackButton
      footer={place.kind === 'municipality' && !isSaved && saveButton}
    >
      <TodayContent place={place} />
    </Screen>
  );
}
