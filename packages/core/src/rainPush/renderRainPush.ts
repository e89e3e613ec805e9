import { getPrecipitationKind, type PrecipitationKind } from '../advice';
import type { SummaryHour } from '../forecast';
import type { Locale } from '../locale';
import type { PushText, SubscribedPlace } from '../notifications';
import type { ImminentRain, Nowcast } from '../nowcast';
import { createSentenceRenderer, getVariantIndex } from '../sentences';
import { type EpochMs, getRomeDate } from '../time';
import { RAIN_PUSH_CATALOG, type RainPushSentenceKey } from './catalog';

/** A smaller count has run out by the time the push is read. */
const TITLE_MIN_MINUTES = 2;
const BRIEF_MAX_MINUTES = 20;
const HALF_HOUR_MAX_MINUTES = 40;
const HOUR_MAX_MINUTES = 80;

export interface RainPushInput {
  place: Pick<SubscribedPlace, 'id' | 'name'>;
  rain: ImminentRain;
  /** Hourly models cannot support a minute count. */
  source: Nowcast['source'];
  /** The forecast for the hour in which `rain` starts. It identifies snow and storms. */
  startHour: SummaryHour | undefined;
  now: EpochMs;
}

function getAdviceKey(kind: PrecipitationKind, { intensity }: ImminentRain): RainPushSentenceKey {
  if (intensity !== 'light' || kind === 'storm') return kind;
  return kind === 'snow' ? 'lightSnow' : 'lightRain';
}

function getDurationKey({ durationMinutes }: ImminentRain): RainPushSentenceKey {
  if (durationMinutes === null || durationMinutes > HOUR_MAX_MINUTES) return 'longDuration';
  if (durationMinutes > HALF_HOUR_MAX_MINUTES) return 'hourDuration';
  return durationMinutes > BRIEF_MAX_MINUTES ? 'halfHourDuration' : 'briefDuration';
}

export function renderRainPush(
  { place, rain, source, startHour, now }: RainPushInput,
  locale: Locale,
): PushText {
  const parameters = { placeName: place.name, minuteCount: rain.minutesUntilStart };
  const variantIndex = getVariantIndex(getRomeDate(now), place.id);
  const renderKey = createSentenceRenderer(RAIN_PUSH_CATALOG, locale, variantIndex);

  const kind = getPrecipitationKind(rain, startHour);
  const hasMinuteCount = source === 'radar' && rain.minutesUntilStart >= TITLE_MIN_MINUTES;
  return {
    title: renderKey(hasMinuteCount ? `${kind}TimedTitle` : `${kind}Title`, parameters),
    body: `${renderKey(getAdviceKey(kind, rain))} ${renderKey(getDurationKey(rain))}`,
  };
}
