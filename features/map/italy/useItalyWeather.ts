import { formatTemperature } from '@copriti/core/locale';
import { type CalendarDate, floorInstant, getRomeDate, HOUR_MS } from '@copriti/core/time';
import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { getWeatherGlyph } from '@/components/weatherGlyph';
import { useNow } from '@/contexts/NowContext';
import { useServices } from '@/contexts/ServicesContext';
import { type CachedQuery, useCachedQuery } from '@/contexts/useCachedQuery';
import { useSettings } from '@/contexts/useSettings';
import { getSummariesResource } from '../../forecast/summariesResource';
import type { MapLabels } from '../mapMessages';
import { type CapitalWeather, listCapitalWeather } from './capitalWeather';

export interface ItalyWeather {
  query: CachedQuery<unknown>;
  date: CalendarDate;
  /** Today is shown at the current hour, and a later date with its high. */
  isToday: boolean;
  selectDate: (date: CalendarDate) => void;
  /** Most populous first. */
  capitals: CapitalWeather[];
  labels: MapLabels;
}

/** The weather of the provincial capitals. It is requested only while `isActive`. */
export function useItalyWeather(isActive: boolean): ItalyWeather {
  const { placeCatalog } = useServices();
  const { units } = useSettings();
  const now = useNow();
  const today = getRomeDate(now);
  const [selectedDate, selectDate] = useState(today);
  const { data: places } = useQuery({
    queryKey: ['provincialCapitals'],
    queryFn: () => placeCatalog.listProvincialCapitals(),
    throwOnError: true,
  });
  const query = useCachedQuery(getSummariesResource(places ?? []), {
    isEnabled: isActive && places !== undefined,
  });

  const isToday = selectedDate <= today;
  const period = isToday ? floorInstant(now, HOUR_MS) : selectedDate;
  const summaries = query.entry?.data;
  const capitals = useMemo(
    () => listCapitalWeather(places ?? [], summaries ?? [], period),
    [places, summaries, period],
  );
  const labels = useMemo<MapLabels>(
    () => ({
      kind: 'weather',
      markers: capitals.map(({ place: { id, name, lat, lon }, weatherCode, isDay, tempC }) => ({
        placeId: id,
        name,
        lat,
        lon,
        glyph: getWeatherGlyph(weatherCode, isDay),
        temperature: formatTemperature(tempC, units),
      })),
    }),
    [capitals, units],
  );
  return { query, date: isToday ? today : selectedDate, isToday, selectDate, capitals, labels };
}
