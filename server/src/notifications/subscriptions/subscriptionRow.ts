import { hash } from 'node:crypto';
import type { SubscribedPlace } from '@copriti/core/notifications';
import { roundPosition } from '@copriti/core/places';
import type { EpochMs } from '@copriti/core/time';
import type { Insertable } from 'kysely';
import { getPlacePixelIndex } from '../../radar/radarGrid';
import type { NotificationTables } from '../tables';
import type { Subscription } from './subscriptionSchema';

export function hashToken(pushToken: string): Buffer {
  return hash('sha256', pushToken, 'buffer');
}

/** Rounds a device's position. A catalog place keeps its public coordinates, and so its forecast cell. */
function serializePlace(place: SubscribedPlace): string {
  return JSON.stringify(place.kind === 'current' ? { ...place, ...roundPosition(place) } : place);
}

export function toSubscriptionRow(
  subscription: Omit<Subscription, 'previousPushToken'>,
  now: EpochMs,
): Insertable<NotificationTables['subscriptions']> {
  const { pushToken, primaryPlace, outingPlace, snowPlace } = subscription;
  return {
    ...subscription,
    tokenHash: hashToken(pushToken),
    primaryPlace: serializePlace(primaryPlace),
    outingPlace: outingPlace && serializePlace(outingPlace),
    snowPlace: snowPlace && serializePlace(snowPlace),
    primaryPlaceId: primaryPlace.id,
    radarPixelIndex: getPlacePixelIndex(primaryPlace),
    updatedAt: new Date(now),
  };
}
