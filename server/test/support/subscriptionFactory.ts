import type { SubscribedPlace } from '@copriti/core/notifications';
import type { Subscription } from '../../src/notifications/subscriptions/subscriptionSchema';

export const BOLOGNA: SubscribedPlace = {
  id: '037006',
  kind: 'municipality',
  name: 'Bologna',
  lat: 44.4938,
  lon: 11.3388,
  elevationM: 54,
};

/** A body for PUT /subscription, with only rain soon on. */
export function createSubscription(overrides: Partial<Subscription> = {}): Subscription {
  return {
    pushToken: 'token-1',
    platform: 'android',
    language: 'it',
    dialectCode: null,
    units: 'metric',
    rainSoon: true,
    alerts: false,
    morningTip: false,
    morningTime: '07:00',
    fridayOuting: false,
    freshSnow: false,
    primaryPlace: BOLOGNA,
    outingPlace: null,
    snowPlace: null,
    ...overrides,
  };
}
