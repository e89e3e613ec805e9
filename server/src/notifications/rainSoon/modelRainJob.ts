import { MINUTE_MS } from '@copriti/core/time';
import type { Job } from '../../jobs/jobRunner';
import { getModelSeries, getRadarSeries } from '../../radar/rateSeries';
import { createForecastLoader } from '../forecastLoader';
import type { Push } from '../outbox/outbox';
import type { PushContext } from '../pushContext';
import { createCandidateRepository } from './candidateRepository';
import { buildRainPushes, findApproachingRain } from './rainPush';

const CHECK_INTERVAL_MS = 2 * MINUTE_MS;

/**
 * Applies the rain-soon rule to the blended forecast, for the pixels where the radar is unusable. It is a job
 * of its own, so that a slow forecast source cannot delay a push from the radar.
 */
export function createModelRainJob(context: PushContext): Job {
  const { clock, radarService, outbox } = context;
  const candidateRepository = createCandidateRepository(context);

  function lacksRadar(pixelIndex: number): boolean {
    return getRadarSeries(radarService.getSnapshot(), pixelIndex, clock.getTime()) === null;
  }

  async function checkModelRain(): Promise<void> {
    const pixelIndices = (await candidateRepository.listPixelIndices()).filter(lacksRadar);
    if (pixelIndices.length === 0) return;
    // Frames that are still loading, as after a restart, are not an outage. The ingestion job logs failures.
    await radarService.refreshSnapshot().catch(() => {});

    const loadForecast = createForecastLoader(context, { kind: 'background' });
    await outbox.releaseExpiredKeys();
    await candidateRepository.processGroups(pixelIndices.filter(lacksRadar), async (groups) => {
      const pushesByGroup: Push[][] = [];
      for (const { cell, forecast, subscribers } of groups) {
        const hours = (await loadForecast(cell, forecast))?.hours;
        const now = clock.getTime();
        const rain = hours && findApproachingRain(getModelSeries({ hours }, now), now);
        if (rain) pushesByGroup.push(buildRainPushes(subscribers, hours, { rain, source: 'model', now }));
      }
      await outbox.enqueuePushes(pushesByGroup.flat());
    });
  }

  return { name: 'checkModelRain', intervalMs: CHECK_INTERVAL_MS, run: checkModelRain };
}
