import { findImminentRainInSeries, type ImminentRain, type RateSeries } from '@copriti/core/nowcast';
import type { Clock, EpochMs } from '@copriti/core/time';
import type { ForecastService } from '../../forecast/forecastService';
import type { RadarService } from '../../radar/radarService';
import { getModelSeries, getRadarSeries } from '../../radar/rateSeries';
import type { Outbox, Push } from '../outbox/outbox';
import type { CandidateRepository } from './candidateRepository';
import { createForecastLoader } from './forecastLoader';
import { buildRainPushes } from './rainPush';

interface RainCheckContext {
  clock: Clock;
  radarService: RadarService;
  candidateRepository: CandidateRepository;
  outbox: Outbox;
}

/** Rain that is due and has not started. */
function findApproachingRain(series: RateSeries, now: EpochMs): ImminentRain | null {
  const rain = findImminentRainInSeries(series, now);
  return rain && rain.minutesUntilStart > 0 ? rain : null;
}

/** Evaluates each subscribed pixel once, and reads subscriptions only where rain is approaching. */
export async function checkRadarRain(context: RainCheckContext): Promise<void> {
  const { clock, radarService, candidateRepository, outbox } = context;
  const pixelIndices = await candidateRepository.listPixelIndices();
  const snapshot = radarService.getSnapshot();
  const now = clock.getTime();

  const rainByPixel = new Map<number, ImminentRain>();
  for (const pixelIndex of pixelIndices) {
    const series = getRadarSeries(snapshot, pixelIndex, now);
    const rain = series && findApproachingRain(series, now);
    if (rain) rainByPixel.set(pixelIndex, rain);
  }

  await outbox.releaseExpiredKeys();
  await candidateRepository.processGroups([...rainByPixel.keys()], async (groups) => {
    const pushes = groups.flatMap((group) => {
      const rain = rainByPixel.get(group.pixelIndex);
      return rain ? buildRainPushes(group, { rain, source: 'radar', now }) : [];
    });
    await outbox.enqueuePushes(pushes);
  });
}

/** Applies the same rule to the blended forecast, for the pixels where the radar is unusable. */
export async function checkModelRain(
  context: RainCheckContext,
  forecastService: ForecastService,
): Promise<void> {
  const { clock, radarService, candidateRepository, outbox } = context;
  const lacksRadar = (pixelIndex: number): boolean =>
    getRadarSeries(radarService.getSnapshot(), pixelIndex, clock.getTime()) === null;

  const pixelIndices = (await candidateRepository.listPixelIndices()).filter(lacksRadar);
  if (pixelIndices.length === 0) return;
  // Frames that are still loading, as after a restart, are not an outage. The ingestion job logs failures.
  await radarService.refreshSnapshot().catch(() => {});

  const loadForecast = createForecastLoader(clock, forecastService);
  await outbox.releaseExpiredKeys();
  await candidateRepository.processGroups(pixelIndices.filter(lacksRadar), async (groups) => {
    const pushesByGroup: Push[][] = [];
    for (const group of groups) {
      const forecast = await loadForecast(group);
      const now = clock.getTime();
      const rain = forecast && findApproachingRain(getModelSeries(forecast, now), now);
      if (rain) pushesByGroup.push(buildRainPushes({ ...group, forecast }, { rain, source: 'model', now }));
    }
    await outbox.enqueuePushes(pushesByGroup.flat());
  });
}
