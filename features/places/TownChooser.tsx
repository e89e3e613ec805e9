import type { Place, PlaceKind } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionLabel } from '@/components/SectionLabel';
import { Sheet } from '@/components/Sheet';
import { TownList } from './TownList';
import { TownSearch } from './TownSearch';
import { useSavedPlaces } from './useSavedPlaces';
import { useUserTowns } from './useUserTowns';
import { TOWN_KINDS } from './userPlaces';

interface TownChooserProps {
  title: string;
  kinds?: readonly PlaceKind[];
  /** The follow-me entry is offered wherever municipalities are, unless this is `false`. */
  hasCurrentPlace?: boolean;
  onSelect: (place: Place) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

/** A sheet with the user's places of the given `kinds`, and a search for any other. It saves nothing. */
export function TownChooser({
  title,
  kinds = TOWN_KINDS,
  hasCurrentPlace = kinds.includes('municipality'),
  onSelect,
  onClose,
}: TownChooserProps): ReactNode {
  const { t } = useTranslation();
  const userPlaces = [
    ...useUserTowns().filter(({ kind }) => hasCurrentPlace && kind === 'current'),
    ...useSavedPlaces().filter(({ kind }) => kinds.includes(kind)),
  ];

  function selectPlace(place: Place): void {
    onClose();
    onSelect(place);
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <TownSearch kinds={kinds} onSelect={selectPlace} autoFocus={userPlaces.length === 0}>
        {userPlaces.length > 0 && (
          <View>
            <SectionLabel label={t('places.title')} />
            <TownList towns={userPlaces} onSelect={selectPlace} />
          </View>
        )}
      </TownSearch>
    </Sheet>
  );
}
