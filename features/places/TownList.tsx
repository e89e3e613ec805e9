import type { Place } from '@copriti/core/places';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '@/components/ListRow';

interface TownListProps {
  towns: readonly Place[];
  onSelect: (town: Place) => void;
}

/** Always shows the province, because several municipalities share a name. */
export function TownList({ towns, onSelect }: TownListProps): ReactNode {
  return (
    <View>
      {towns.map((town) => (
        <ListRow
          key={town.id}
          title={town.name}
          subtitle={`${town.province} · ${town.region}`}
          onPress={() => onSelect(town)}
        />
      ))}
    </View>
  );
}
