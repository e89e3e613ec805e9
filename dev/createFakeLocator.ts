import type { Locator, PositionResult } from '@/services/location/Locator';

const CASALECCHIO_DI_RENO = { lat: 44.4762, lon: 11.2754 };

export interface FakeLocator extends Locator {
  /** The result of every fix. `denied` also refuses the permission, and `pending` never settles. */
  position: PositionResult | 'pending';
}

export function createFakeLocator(position: FakeLocator['position'] = CASALECCHIO_DI_RENO): FakeLocator {
  const locator: FakeLocator = {
    position,
    requestPermission: async () => locator.position !== 'denied',
    getPosition: () =>
      new Promise((resolve) => {
        if (locator.position !== 'pending') resolve(locator.position);
      }),
    openSystemSettings: async () => {},
  };
  return locator;
}
