import { type EpochMs, type IsoInstant, MINUTE_MS } from '../time';

export const NOWCAST_STEP_MS = 5 * MINUTE_MS;
export const NOWCAST_STEP_COUNT = 24;
export const NOWCAST_RANGE_MS = NOWCAST_STEP_COUNT * NOWCAST_STEP_MS;

export interface NowcastStep {
  time: IsoInstant;
  /** The precipitation rate at `time`; `null` when unknown. */
  rateMmH: number | null;
}

export interface Nowcast {
  source: 'radar' | 'model';
  /** The time of the newest radar frame, or the forecast's `fetchedAt` when `source` is `model`. */
  observedAt: IsoInstant;
  isRaining: boolean;
  rainStartsAt: IsoInstant | null;
  steps: NowcastStep[];
}

export type RainIntensity = 'light' | 'moderate' | 'heavy';

/** Precipitation that is falling now or is due within 30 minutes. */
export interface ImminentRain {
  /** 0 when it is already falling. */
  minutesUntilStart: number;
  /** `null` when it outlasts the nowcast. */
  durationMinutes: number | null;
  intensity: RainIntensity;
}

export interface RainPeriod {
  /** The time of the first wet step; at or before `now` when it is already raining. */
  start: IsoInstant;
  /** The time of the first dry step after the rain; `null` when the rain outlasts the known steps. */
  end: IsoInstant | null;
}

/** The rates of one location without a timestamp per step, for callers that check many locations. */
export interface RateSeries {
  /** The time of `ratesMmH[0]`. */
  startTime: EpochMs;
  /** One rate every `NOWCAST_STEP_MS`; NaN when unknown. */
  ratesMmH: ArrayLike<number>;
}
