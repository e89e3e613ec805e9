/** Milliseconds since the Unix epoch. */
export type EpochMs = number;

/** An instant in ISO 8601 UTC format, such as `2027-01-08T14:00:00.000Z`. */
export type IsoInstant = string;

export type Instant = EpochMs | IsoInstant;

export interface Clock {
  getTime(): EpochMs;
}

export const systemClock: Clock = { getTime: () => Date.now() };

export function toEpochMs(instant: Instant): EpochMs {
  return typeof instant === 'number' ? instant : Date.parse(instant);
}

export function toIsoInstant(epochMs: EpochMs): IsoInstant {
  return new Date(epochMs).toISOString();
}

/** Rounds `instant` down to a multiple of `stepMs`. */
export function floorInstant(instant: Instant, stepMs: number): EpochMs {
  return Math.floor(toEpochMs(instant) / stepMs) * stepMs;
}
