import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '@/components/TextButton';
import { Toggle } from '@/components/Toggle';
import { useServices } from '@/contexts/ServicesContext';
import { useSettings, useUpdateSettings } from '@/contexts/useSettings';
import { TownChooser } from '../places/TownChooser';
import { useSavePlace } from '../places/useSavedPlaces';
import { useSavedTowns } from '../places/useUserTowns';
import { FOLLOW_ME_OFF } from './refreshCurrentPlace';
import { useEnableFollowMe, useFollowMe } from './useFollowMe';

/** Without a saved town, follow me turns off only once the user has chosen one. */
export function FollowMeToggle(): ReactNode {
  const { t } = useTranslation();
  const { locator } = useServices();
  const { followMe } = useSettings();
  const updateSettings = useUpdateSettings();
  const { status, description } = useFollowMe();
  const { mutate: enableFollowMe, isPending: isEnabling } = useEnableFollowMe();
  const hasSavedTown = useSavedTowns().length > 0;
  const savePlace = useSavePlace();
  const [isChoosingTown, setIsChoosingTown] = useState(false);

  function disableFollowMe(): void {
    updateSettings(FOLLOW_ME_OFF);
  }

  function handleChange(isOn: boolean): void {
    if (isOn) enableFollowMe();
    else if (hasSavedTown) disableFollowMe();
    else setIsChoosingTown(true);
  }

  return (
    <>
      <Toggle
        label={t('places.followMe.label')}
        description={isEnabling ? t('places.followMe.status.locating') : description}
        isOn={followMe}
        onChange={handleChange}
      >
        {status === 'denied' && (
          <TextButton
            variant="body"
            label={t('places.followMe.openSettings')}
            onPress={() => locator.openSystemSettings()}
          />
        )}
      </Toggle>
      {isChoosingTown && (
        <TownChooser
          title={t('places.followMe.chooseTown')}
          hasCurrentPlace={false}
          onSelect={(town) => savePlace(town, { onSuccess: disableFollowMe })}
          onClose={() => setIsChoosingTown(false)}
        />
      )}
    </>
  );
}
