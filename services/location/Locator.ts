import type { Coordinates } from '@copriti/core/places';

/** `unavailable` covers a timeout and a phone that has no source of positions. */
export type PositionResult = Coordinates | 'denied' | 'unavailable';

export interface Locator {
  /** Shows the system prompt unless the user has already decided. Resolves to whether location is allowed. */
  requestPermission(): Promise<boolean>;
  /** One coarse fix. */
  getPosition(): Promise<PositionResult>;
  openSystemSettings(): Promise<void>;
}
