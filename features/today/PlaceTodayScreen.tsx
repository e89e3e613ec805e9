import type { Place } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { useSavedPlaces, useSavePlace } from '../places/useSavedPlaces';
import { useShowOnTodayTab } from '../places/useShowOnTodayTab';
import { getPlaceLabel } from '../places/userPlaces';
import { TodayContent } from './TodayContent';

/** Today for any place, with a button that saves a town and makes it the selected one. */
export function PlaceTodayScreen({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation();
  const savePlace = useSavePlace();
  const showOnTodayTab = useShowOnTodayTab(place.id);
  const isSaved = useSavedPlaces().some(({ id }) => id === place.id);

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
