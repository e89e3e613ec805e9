import { findHour, type SummaryHour } from '@copriti/core/forecast';
import { findImminentRainInSeries, type ImminentRain, type RateSeries } from '@copriti/core/nowcast';
import { type RainPushInput, renderRainPush } from '@copriti/core/rainPush';
import { type EpochMs, HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import type { Push } from '../outbox/outbox';
import type { Subscriber } from '../subscriptions/subscriptionRepository';
import { RAIN_KEY_PREFIX } from './candidateRepository';

const COOLDOWN_MS = 3 * HOUR_MS;
/** An unsent push is dropped after this long, and the next check enqueues one with a current minute count. */
const MAX_TEXT_AGE_MS = 2 * MINUTE_MS;

/** Rain that is due and has not started. */
export function findApproachingRain(series: RateSeries, now: EpochMs): ImminentRain | null {
  const rain = findImminentRainInSeries(series, now);
  return rain && rain.minutesUntilStart > 0 ? rain : null;
}

/** `hours` identify snow and storms. */
export function buildRainPushes(
  subscribers: Subscriber[],
  hours: readonly SummaryHour[],
  { rain, source, now }: Pick<RainPushInput, 'rain' | 'source' | 'now'>,
): Push[] {
  const startTime = now + rain.minutesUntilStart * MINUTE_MS;
  const startHour = findHour(hours, startTime);

  return subscribers.map((subscriber) => {
    const place = subscriber.primaryPlace;
    return {
      ...renderRainPush({ place, rain, source, startHour, now }, subscriber),
      subscriptionId: subscriber.id,
      data: { kind: 'rainSoon', placeId: place.id },
      deduplicationKey: RAIN_KEY_PREFIX + place.id,
      deduplicationMs: COOLDOWN_MS,
      expiresAt: startTime,
      sendBefore: source === 'radar' ? now + MAX_TEXT_AGE_MS : undefined,
    };
  });
}
