import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { WeatherIcon } from '@/components/WeatherIcon';
import { useIsLargeText } from '@/contexts/useFontScale';
import { useFormatters } from '@/contexts/useFormatters';
import type { CapitalWeather } from './capitalWeather';
import type { ItalyWeather } from './useItalyWeather';

const NAME_COLLATOR = new Intl.Collator('it');

function CapitalRow({ capital, onPress }: { capital: CapitalWeather; onPress: () => void }): ReactNode {
  const { formatSky, formatTemperature } = useFormatters();
  const isLargeText = useIsLargeText();
  const { place, weatherCode, isDay, tempC } = capital;
  const description = `${formatSky(weatherCode)}, ${formatTemperature(tempC)}`;

  if (isLargeText) return <ListRow title={place.name} subtitle={description} onPress={onPress} />;
  return (
    <ListRow
      title={place.name}
      leading={<WeatherIcon weatherCode={weatherCode} isDay={isDay} />}
      trailing={<Text variant="title">{formatTemperature(tempC)}</Text>}
      valueLabel={description}
      onPress={onPress}
    />
  );
}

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
  const { formatDayName } = useFormatters();
  const sortedCapitals = [...capitals].sort((left, right) =>
    NAME_COLLATOR.compare(left.place.name, right.place.name),
  );
  const title = isToday
    ? t('map.italy.nowTitle')
    : t('map.italy.dayTitle', { day: formatDayName(date, 'long') });

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {sortedCapitals.map((capital) => (
          <CapitalRow key={capital.place.id} capital={capital} onPress={() => onSelect(capital.place.id)} />
        ))}
      </View>
    </Sheet>
  );
}
