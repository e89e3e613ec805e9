import type { Place } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { getPlaceLabel } from './userPlaces';

interface TownListProps {
  towns: readonly Place[];
  onSelect: (town: Place) => void;
}

/** Always shows the province, because several municipalities share a name. */
export function TownList({ towns, onSelect }: TownListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View>
      {towns.map((town) => (
        <ListRow
          key={town.id}
          title={getPlaceLabel(town)}
          subtitle={`${town.province} · ${town.region}`}
          trailing={town.kind === 'current' && <Icon name="near-me" size={20} />}
          valueLabel={town.kind === 'current' ? t('places.currentPosition') : undefined}
          onPress={() => onSelect(town)}
        />
      ))}
    </View>
  );
}
