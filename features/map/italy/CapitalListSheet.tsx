import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useFormatters } from '@/contexts/useFormatters';
import type { ItalyWeather } from './useItalyWeather';

const NAME_COLLATOR = new Intl.Collator('it');

interface CapitalListSheetProps {
  weather: ItalyWeather;
  onSelect: (placeId: string) => void;
  onClose: () => void;
}

/** Every marker as a row, in alphabetical order, since a screen reader cannot reach those on the map. */
export function CapitalListSheet({
  weather: { capitals, date, isToday },
  onSelect,
  onClose,
}: CapitalListSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDayName, formatSky, formatTemperature } = useFormatters();
  const sortedCapitals = [...capitals].sort((left, right) =>
    NAME_COLLATOR.compare(left.place.name, right.place.name),
  );
  const title = isToday
    ? t('map.italy.nowTitle')
    : t('map.italy.dayTitle', { day: formatDayName(date, 'long') });

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {sortedCapitals.map(({ place, weatherCode, isDay, tempC }) => (
          <ListRow
            key={place.id}
            title={place.name}
            leading={<WeatherIcon weatherCode={weatherCode} isDay={isDay} />}
            trailing={<Text variant="title">{formatTemperature(tempC)}</Text>}
            valueLabel={`${formatSky(weatherCode)}, ${formatTemperature(tempC)}`}
            onPress={() => onSelect(place.id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
