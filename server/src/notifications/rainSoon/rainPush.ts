import { findHour } from '@copriti/core/forecast';
import { type RainPushInput, renderRainPush } from '@copriti/core/rainPush';
import { HOUR_MS, MINUTE_MS } from '@copriti/core/time';
import type { Push } from '../outbox/outbox';
import { type CandidateGroup, RAIN_KEY_PREFIX } from './candidateRepository';

const COOLDOWN_MS = 3 * HOUR_MS;
/** An unsent push is dropped after this long, and the next check enqueues one with a current minute count. */
const MAX_TEXT_AGE_MS = 2 * MINUTE_MS;

export function buildRainPushes(
  { subscribers, forecast }: CandidateGroup,
  { rain, source, now }: Pick<RainPushInput, 'rain' | 'source' | 'now'>,
): Push[] {
  const startTime = now + rain.minutesUntilStart * MINUTE_MS;
  const startHour = forecast && findHour(forecast.hours, startTime);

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
