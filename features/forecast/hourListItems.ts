import { getHourPhrases } from '@copriti/core/advice';
import {
  findDay,
  type Forecast,
  getHoursOfDate,
  getUpcomingHours,
  type Hour,
  isPrecipitationCode,
} from '@copriti/core/forecast';
import type { Locale } from '@copriti/core/locale';
import {
  type CalendarDate,
  type EpochMs,
  floorInstant,
  getRomeDate,
  HOUR_MS,
  type IsoInstant,
  toEpochMs,
} from '@copriti/core/time';

const UPCOMING_HOUR_COUNT = 48;
const SUN_EVENTS = ['sunrise', 'sunset'] as const;

export type SunEvent = (typeof SUN_EVENTS)[number];

export type HourListItem =
  | { type: 'dayHeader'; time: IsoInstant }
  | { type: 'hour'; time: IsoInstant; hour: Hour; phrase: string; isRadarOnlyRain: boolean }
  | { type: SunEvent; time: IsoInstant };

/** The hours that remain of `date`. Without a date, or once it has passed, the next 48 hours. */
export function selectListHours(forecast: Forecast, date: CalendarDate | undefined, now: EpochMs): Hour[] {
  const upcomingHours = getUpcomingHours(forecast.hours, now);
  const dateHours = date ? getHoursOfDate(upcomingHours, date) : [];
  return dateHours.length > 0 ? dateHours : upcomingHours.slice(0, UPCOMING_HOUR_COUNT);
}

function isRadarOnlyRainHour(hour: Hour, forecast: Forecast): boolean {
  const modelHour = forecast.hours.find(({ time }) => time === hour.time) ?? hour;
  return isPrecipitationCode(hour.weatherCode) && !isPrecipitationCode(modelHour.weatherCode);
}

/** `hours` with a header before each day, and each sunrise and sunset after the hour in which it falls. */
export function buildHourListItems(
  forecast: Forecast,
  hours: readonly Hour[],
  locale: Locale,
): HourListItem[] {
  const phrases = getHourPhrases(hours, locale);
  const items: HourListItem[] = [];
  let previousDate: CalendarDate | undefined;

  for (const [index, hour] of hours.entries()) {
    const date = getRomeDate(hour.time);
    if (date !== previousDate) items.push({ type: 'dayHeader', time: hour.time });
    previousDate = date;

    items.push({
      type: 'hour',
      time: hour.time,
      hour,
      phrase: phrases[index] ?? '',
      isRadarOnlyRain: isRadarOnlyRainHour(hour, forecast),
    });
    for (const type of SUN_EVENTS) {
      const time = findDay(forecast, date)?.[type];
      if (time && floorInstant(time, HOUR_MS) === toEpochMs(hour.time)) items.push({ type, time });
    }
  }
  return items;
}
