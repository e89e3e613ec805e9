import { getSkyCondition } from '@copriti/core/forecast';
import { capitalize, formatSpeed, formatTemperature, getWeekdayName } from '@copriti/core/locale';
import {
  type CalendarDate,
  DAY_MS,
  getRomeDate,
  HOUR_MS,
  type Instant,
  MINUTE_MS,
  toEpochMs,
} from '@copriti/core/time';
import { useTranslation } from 'react-i18next';
import { useNow } from './NowContext';
import { useSettings } from './useSettings';

interface Formatters {
  formatTemperature: (tempC: number) => string;
  formatSpeed: (speedKmh: number) => string;
  formatSky: (weatherCode: number) => string;
  /** "Today", otherwise the capitalised weekday. */
  formatDayName: (date: CalendarDate, length: 'short' | 'long') => string;
  /** "updated 2 h ago". */
  formatUpdateAge: (fetchedAt: Instant) => string;
}

/** Formatters bound to the user's language and units, and to the current time. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const { language, units } = useSettings();
  const now = useNow();

  return {
    formatTemperature: (tempC) => formatTemperature(tempC, units),
    formatSpeed: (speedKmh) => formatSpeed(speedKmh, units),
    formatSky: (weatherCode) => t(`common.sky.${getSkyCondition(weatherCode)}`),
    formatDayName: (date, length) =>
      date === getRomeDate(now)
        ? t(`common.today.${length}`)
        : capitalize(getWeekdayName(date, language, length)),
    formatUpdateAge(fetchedAt) {
      const ageMs = now - toEpochMs(fetchedAt);
      if (ageMs < MINUTE_MS) return t('common.updated.now');
      if (ageMs < HOUR_MS) return t('common.updated.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
      if (ageMs < 2 * DAY_MS) return t('common.updated.hours', { hours: Math.floor(ageMs / HOUR_MS) });
      return t('common.updated.days', { days: Math.floor(ageMs / DAY_MS) });
    },
  };
}
