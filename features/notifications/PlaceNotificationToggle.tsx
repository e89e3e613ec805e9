import type { Place } from '@copriti/core/places';
import { type ReactNode, useState } from 'react';
import { TextButton } from '@/components/TextButton';
import { useSettings } from '@/contexts/useSettings';
import { usePlace } from '../places/usePlace';
import { NotificationToggle } from './NotificationToggle';
import { useUpdateNotificationPrefs } from './useUpdateNotificationPrefs';

const PLACE_ID_KEYS = { fridayOuting: 'outingPlaceId', freshSnow: 'snowPlaceId' } as const;

interface PlaceNotificationToggleProps {
  kind: keyof typeof PLACE_ID_KEYS;
  description: string;
  /** Tells a screen reader what a tap on the place's name does. */
  placeHint: string;
  /** The chooser must call `onClose` before `onSelect`. */
  renderChooser: (props: { onSelect: (place: Place) => void; onClose: () => void }) => ReactNode;
}

/** The toggle of a push about one place. Turning it on without a place asks for one; declining turns it off. */
export function PlaceNotificationToggle({
  kind,
  description,
  placeHint,
  renderChooser,
}: PlaceNotificationToggleProps): ReactNode {
  const { notificationPrefs } = useSettings();
  const updateNotificationPrefs = useUpdateNotificationPrefs();
  const place = usePlace(notificationPrefs[PLACE_ID_KEYS[kind]]);
  const [isChangingPlace, setIsChangingPlace] = useState(false);
  const isOn = notificationPrefs[kind];
  const needsPlace = isOn && place === null;

  function selectPlace({ id }: Place): void {
    updateNotificationPrefs({ [kind]: true, [PLACE_ID_KEYS[kind]]: id });
  }

  function closeChooser(): void {
    setIsChangingPlace(false);
    if (needsPlace) updateNotificationPrefs({ [kind]: false });
  }

  return (
    <NotificationToggle kind={kind} description={description}>
      {isOn && place && (
        <TextButton
          variant="body"
          label={place.name}
          accessibilityHint={placeHint}
          onPress={() => setIsChangingPlace(true)}
        />
      )}
      {(isChangingPlace || needsPlace) && renderChooser({ onSelect: selectPlace, onClose: closeChooser })}
    </NotificationToggle>
  );
}
