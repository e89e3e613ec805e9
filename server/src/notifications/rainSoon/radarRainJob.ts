import { findHour, type SummaryHour } from '@copriti/core/forecast';
import type { ImminentRain } from '@copriti/core/nowcast';
import { type EpochMs, HOUR_MS, SECOND_MS } from '@copriti/core/time';
import pTimeout from 'p-timeout';
import type { Job } from '../../jobs/jobRunner';
import type { RadarSnapshot } from '../../radar/radarService';
import { getRadarSeries } from '../../radar/rateSeries';
import type { PushContext } from '../pushContext';
import { splitIntoBatches } from '../splitIntoBatches';
import { type CandidateGroup, createCandidateRepository } from './candidateRepository';
import { buildRainPushes, findApproachingRain } from './rainPush';

/** Short, since it adds to the age of every new radar frame. */
const CHECK_INTERVAL_MS = 15 * SECOND_MS;
/** The most that the forecast source can delay one check. */
const SUMMARY_TIMEOUT_MS = 3 * SECOND_MS;
/** Small enough to fit into the background share of a minute's quota while users spend it too. */
const SUMMARY_BATCH_SIZE = 50;

function findRainByPixel(
  snapshot: RadarSnapshot | null,
  pixelIndices: number[],
  now: EpochMs,
): Map<number, ImminentRain> {
  const rainByPixel = new Map<number, ImminentRain>();
  for (const pixelIndex of pixelIndices) {
    const series = getRadarSeries(snapshot, pixelIndex, now);
    const rain = series && findApproachingRain(series, now);
    if (rain) rainByPixel.set(pixelIndex, rain);
  }
  return rainByPixel;
}

/** A summary tells snow from rain at a fifth of a forecast's weight. */
async function loadSummaryHours(
  { summaryCache }: PushContext,
  groups: CandidateGroup[],
  timeoutSignal: AbortSignal,
): Promise<Map<CandidateGroup, SummaryHour[] | undefined>> {
  const hoursByGroup = new Map<CandidateGroup, SummaryHour[] | undefined>();
  for (const batch of splitIntoBatches(groups, SUMMARY_BATCH_SIZE)) {
    if (timeoutSignal.aborted) break;
    const cells = batch.map((group) => group.cell);
    // The summary cache logs a failure.
    const summaries = await pTimeout(summaryCache.getValues(cells, { kind: 'background' }), {
      milliseconds: Infinity,
      signal: timeoutSignal,
    }).catch(() => []);
    batch.forEach((group, index) => hoursByGroup.set(group, summaries[index]?.hours));
  }
  return hoursByGroup;
}

/** Evaluates each subscribed pixel once, and reads subscriptions only where rain is approaching. */
export function createRadarRainJob(context: PushContext): Job {
  const { clock, radarService, outbox } = context;
  const candidateRepository = createCandidateRepository(context);

  async function checkRadarRain(): Promise<void> {
    const pixelIndices = await candidateRepository.listPixelIndices();
    const now = clock.getTime();
    const rainByPixel = findRainByPixel(radarService.getSnapshot(), pixelIndices, now);

    await outbox.releaseExpiredKeys();
    const timeoutSignal = AbortSignal.timeout(SUMMARY_TIMEOUT_MS);
    await candidateRepository.processGroups([...rainByPixel.keys()], async (groups) => {
      const uncachedGroups = groups.filter(({ forecast }) => !findHour(forecast?.hours ?? [], now + HOUR_MS));
      const summaryHours = await loadSummaryHours(context, uncachedGroups, timeoutSignal);
      const pushes = groups.flatMap((group) => {
        const rain = rainByPixel.get(group.pixelIndex);
        const hours = summaryHours.get(group) ?? group.forecast?.hours ?? [];
        return rain ? buildRainPushes(group.subscribers, hours, { rain, source: 'radar', now }) : [];
      });
      await outbox.enqueuePushes(pushes);
    });
  }

  return { name: 'checkRadarRain', intervalMs: CHECK_INTERVAL_MS, run: checkRadarRain };
}
