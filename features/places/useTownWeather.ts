import type { Advice } from '@copriti/core/advice';
import { type Hour, isCacheOld } from '@copriti/core/forecast';
import type { Place } from '@copriti/core/places';
import { getRomeHour, toEpochMs } from '@copriti/core/time';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/contexts/NowContext';
import { useFormatters } from '@/contexts/useFormatters';
import { useForecast } from '../forecast/useForecast';
import { useRainOutlook } from '../nowcast/useRainOutlook';
import { buildTodayWeather } from '../today/todayWeather';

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
  const rainOutlook = useRainOutlook(town);

  function summarizeAdvice({ umbrellaPeriod, clothingLevel }: Advice): string {
    if (!umbrellaPeriod) return t(`places.summary.clothing.${clothingLevel}`);
    if (toEpochMs(umbrellaPeriod.start) <= now) return t('places.summary.umbrellaNow');
    return t('places.summary.umbrellaFrom', { hour: getRomeHour(umbrellaPeriod.start) });
  }

  if (!entry) return failure ? { summary: t(`places.summary.${failure}`) } : {};

  const today = buildTodayWeather({ placeId: town.id, forecast: entry.data, now }, rainOutlook);
  if (!today) return { summary: t('places.summary.error') };

  const { advice, currentHour: hour } = today;
  if (failure || isCacheOld(entry.fetchedAt, now)) return { hour, summary: formatUpdateAge(entry.fetchedAt) };
  if (rainOutlook?.imminentRain) return { hour, summary: t('places.summary.umbrellaNow') };

  const summary = summarizeAdvice(advice);
  return { hour, summary: advice.isForTomorrow ? t('places.summary.tomorrow', { summary }) : summary };
}
