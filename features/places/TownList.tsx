import type { Place } from '@copriti/core/places';
import { memo, type ReactNode } from 'react';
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
const TownRow = memo(function TownRow({
  town,
  onSelect,
}: { town: Place } & Pick<TownListProps, 'onSelect'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={getPlaceLabel(town)}
      subtitle={`${town.province} · ${town.region}`}
      trailing={town.kind === 'current' && <Icon name="near-me" size={20} />}
      valueLabel={town.kind === 'current' ? t('places.currentPosition') : undefined}
      onPress={() => onSelect(town)}
    />
  );
});

/** With a stable `onSelect`, a search keystroke renders only the rows that change, and remounts none. */
export function TownList({ towns, onSelect }: TownListProps): ReactNode {
  return (
    <View>
      {towns.map((town, index) => (
        <TownRow key={index} town={town} onSelect={onSelect} />
      ))}
    </View>
  );
}
