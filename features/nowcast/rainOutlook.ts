import {
  findImminentRain,
  findRainPeriod,
  getRainIntensity,
  type ImminentRain,
  type Nowcast,
  NOWCAST_STEP_COUNT,
  NOWCAST_STEP_MS,
  type RadarConditions,
  type RainIntensity,
  type RainPeriod,
} from '@copriti/core/nowcast';
import { type EpochMs, toEpochMs } from '@copriti/core/time';

/** The current or next rain of the coming two hours. */
export interface RainOutlook extends RainPeriod, Pick<Nowcast, 'source' | 'observedAt'> {
  intensity: RainIntensity;
  /** `NOWCAST_STEP_COUNT` rates from the step in progress; `null` when unknown. */
  ratesMmH: (number | null)[];
  /** Always `null` from hourly models, which cannot support a minute count. */
  imminentRain: ImminentRain | null;
}

export function findRainOutlook({ source, observedAt, steps }: Nowcast, now: EpochMs): RainOutlook | null {
  const period = findRainPeriod(steps, now);
  if (!period) return null;

  const upcomingSteps = steps.filter(({ time }) => toEpochMs(time) + NOWCAST_STEP_MS > now);
  const periodRates = steps
    .filter(({ time }) => time >= period.start && (period.end === null || time < period.end))
    .flatMap((step) => step.rateMmH ?? []);
  return {
    ...period,
    source,
    observedAt,
    intensity: getRainIntensity(Math.max(...periodRates)),
    ratesMmH: Array.from({ length: NOWCAST_STEP_COUNT }, (_, index) => upcomingSteps[index]?.rateMmH ?? null),
    imminentRain: source === 'radar' ? findImminentRain(steps, now) : null,
  };
}

/** The part of `outlook` that the advice and activity rules take. */
export function getRadarConditions(outlook: RainOutlook | null, now: EpochMs): RadarConditions {
  return outlook?.source === 'radar'
    ? { now, imminentRain: outlook.imminentRain, radarRainPeriod: outlook }
    : { now };
}
