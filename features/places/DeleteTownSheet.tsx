import type { Place } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useSettings } from '@/contexts/useSettings';
import { useDeletePlace } from './useSavedPlaces';
import { useSavedTowns } from './useUserTowns';
import { getPlaceLabel } from './userPlaces';

/** Asks for confirmation, or explains that the last town stays while follow me is off. */
export function DeleteTownSheet({ town, onClose }: { town: Place; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { followMe } = useSettings();
  const isLastTown = useSavedTowns().length === 1;
  const deletePlace = useDeletePlace();
  const label = getPlaceLabel(town);

  function deleteTown(): void {
    deletePlace(town.id);
    onClose();
  }

  if (isLastTown && !followMe) {
    return (
      <Sheet title={t('places.delete.blocked.title')} onClose={onClose}>
        <Text>{t('places.delete.blocked.message', { town: label })}</Text>
        <Button label={t('places.delete.blocked.dismiss')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('places.delete.title', { town: label })} onClose={onClose}>
      <Text>{t('places.delete.message')}</Text>
      <Button label={t('common.delete')} onPress={deleteTown} />
    </Sheet>
  );
}
