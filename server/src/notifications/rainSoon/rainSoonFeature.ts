import { MINUTE_MS, SECOND_MS } from '@copriti/core/time';
import type { Feature, ServerContext } from '../../feature';
import type { ForecastService } from '../../forecast/forecastService';
import type { RadarService } from '../../radar/radarService';
import type { NotificationsFeature } from '../notificationsFeature';
import { createCandidateRepository } from './candidateRepository';
import { checkModelRain, checkRadarRain } from './rainCheck';

/** Short, since it adds to the age of every new radar frame. */
const RADAR_CHECK_INTERVAL_MS = 15 * SECOND_MS;
const MODEL_CHECK_INTERVAL_MS = 2 * MINUTE_MS;

export function createRainSoonFeature(
  { config, database, clock }: ServerContext,
  { subscriptionRepository, outbox }: NotificationsFeature,
  radarService: RadarService,
  forecastService: ForecastService,
): Feature {
  if (!config.PUSH_RELAY_URL) return {};

  const candidateRepository = createCandidateRepository({ database, clock }, subscriptionRepository);
  const context = { clock, radarService, candidateRepository, outbox };
  return {
    // Separate jobs, so that a slow forecast source cannot delay a push from the radar.
    jobs: [
      { name: 'checkRadarRain', intervalMs: RADAR_CHECK_INTERVAL_MS, run: () => checkRadarRain(context) },
      {
        name: 'checkModelRain',
        intervalMs: MODEL_CHECK_INTERVAL_MS,
        run: () => checkModelRain(context, forecastService),
      },
    ],
  };
}
