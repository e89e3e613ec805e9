import { type Forecast, type HourTotal, sumHours } from '../forecast';
import type { Locale } from '../locale';
import type { PushText, SubscribedPlace } from '../notifications';
import { createSentenceRenderer, getVariantIndex } from '../sentences';
import {
  type CalendarDate,
  type ClockTime,
  DAY_MS,
  type EpochMs,
  floorInstant,
  getRomeInstant,
  HOUR_MS,
} from '../time';
import { SNOW_CATALOG } from './catalog';

export const FRESH_SNOW_PUSH_TIME: ClockTime = '07:00';
const PUSH_MIN_SNOWFALL_CM = 10;

/** The snowfall of the 24 whole hours before `time`, in centimetres. */
export function getFreshSnow({ hours }: Forecast, time: EpochMs): HourTotal {
  const end = floorInstant(time, HOUR_MS);
  return sumHours(hours, 'snowfallCm', end - DAY_MS, end);
}

interface FreshSnowPushInput {
  place: Pick<SubscribedPlace, 'id' | 'name'>;
  forecast: Forecast;
  date: CalendarDate;
}

/** `null` when less than 10 cm fell in the 24 hours before 07:00 of `date`. */
export function renderFreshSnowPush(
  { place, forecast, date }: FreshSnowPushInput,
  locale: Locale,
): PushText | null {
  const { amount } = getFreshSnow(forecast, getRomeInstant(date, FRESH_SNOW_PUSH_TIME));
  if (amount < PUSH_MIN_SNOWFALL_CM) return null;

  const renderKey = createSentenceRenderer(SNOW_CATALOG, locale, getVariantIndex(date, place.id));
  return {
    title: renderKey('pushTitle', { placeName: place.name, snowfallCm: Math.round(amount) }),
    body: renderKey('pushBody'),
  };
}
