import { type Advice, getAdvice } from '@copriti/core/advice';
import { findHour, type Hour, isCacheOld } from '@copriti/core/forecast';
import type { Place } from '@copriti/core/places';
import { getRomeHour, toEpochMs } from '@copriti/core/time';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/contexts/NowContext';
import { useFormatters } from '@/contexts/useFormatters';
import { useForecast } from '../forecast/useForecast';

interface TownWeather {
  hour?: Hour;
  /** A few words of advice, the age of stale data, or why there is none. `undefined` while loading. */
  summary?: string;
}

export function useTownWeather(town: Place): TownWeather {
  const { t } = useTranslation();
  const { formatUpdateAge } = useFormatters();
  const now = useNow();
  const { entry, failure } = useForecast(town);

  function summarizeAdvice({ umbrellaPeriod, clothingLevel }: Advice): string {
    if (!umbrellaPeriod) return t(`places.summary.clothing.${clothingLevel}`);
    if (toEpochMs(umbrellaPeriod.start) <= now) return t('places.summary.umbrellaNow');
    return t('places.summary.umbrellaFrom', { hour: getRomeHour(umbrellaPeriod.start) });
  }

  if (!entry) return failure ? { summary: t(`places.summary.${failure}`) } : {};

  const hour = findHour(entry.data.hours, now);
  const advice = getAdvice({ placeId: town.id, forecast: entry.data, now });
  if (!hour || !advice) return { summary: t('places.summary.error') };
  if (failure || isCacheOld(entry.fetchedAt, now)) return { hour, summary: formatUpdateAge(entry.fetchedAt) };

  const summary = summarizeAdvice(advice);
  return { hour, summary: advice.isForTomorrow ? t('places.summary.tomorrow', { summary }) : summary };
}
