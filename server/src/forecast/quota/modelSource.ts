import { DAY_MS, SECOND_MS } from '@copriti/core/time';
import PQueue from 'p-queue';
import type { ServerContext } from '../../feature';
import { createClientAllowance } from '../../http/rateLimit';
import { UpstreamStatusError } from '../../upstream/fetchUpstream';
import type { ModelHour, ModelRequest } from '../modelHours';
import { getRequestWeight, requestModelHours } from '../openMeteo/openMeteoClient';
import { createQuotaRepository, type QuotaLimits } from './quotaRepository';
import { type Requester, REQUESTER_POLICIES } from './requester';

const QUEUE_TIMEOUT_MS = 30 * SECOND_MS;
// Open-Meteo sends no Retry-After with a concurrency 429, and none with an outage.
const DEFAULT_BACKOFF_MS = 10 * SECOND_MS;

/** The only path to Open-Meteo: one priority queue, one shared quota and one allowance per client. */
export interface ModelSource {
  /** Returns the hours of each of `request.points`, in the same order. */
  fetchModelHours: (request: ModelRequest, requester: Requester) => Promise<ModelHour[][]>;
  isHalfOfDayQuotaSpent: () => Promise<boolean>;
}

/** How long to leave upstream alone after `error`. A 400 concerns one request alone. */
function getBackoffMs(error: unknown): number {
  if (!(error instanceof UpstreamStatusError)) return DEFAULT_BACKOFF_MS;
  if (error.response.status === 400) return 0;
  const retryAfterMs = Number(error.response.headers.get('Retry-After')) * SECOND_MS;
  return retryAfterMs > 0 ? Math.min(retryAfterMs, DAY_MS) : DEFAULT_BACKOFF_MS;
}

export function createModelSource({ config, database, clock }: ServerContext): ModelSource {
  const quota = createQuotaRepository(database);
  const queue = new PQueue({ concurrency: config.FORECAST_CONCURRENCY });
  const { chargeClient, refundClient } = createClientAllowance(
    config.CLIENT_FORECAST_WEIGHT_PER_DAY,
    DAY_MS,
    'Daily limit of uncached locations exceeded',
  );

  function getLimits(quotaShare: number): QuotaLimits {
    return {
      minute: config.FORECAST_WEIGHT_PER_MINUTE * quotaShare,
      hour: config.FORECAST_WEIGHT_PER_HOUR * quotaShare,
      day: config.FORECAST_WEIGHT_PER_DAY * quotaShare,
    };
  }

  async function sendRequest(request: ModelRequest, quotaShare: number): Promise<ModelHour[][]> {
    const weight = getRequestWeight(request);
    if (!(await quota.reserveWeight(weight, getLimits(quotaShare), clock.getTime()))) {
      throw new Error(`Forecast quota or backoff refused weight ${weight} at quotaShare ${quotaShare}`);
    }
    try {
      return await requestModelHours(config, request);
    } catch (error) {
      await quota.blockUntil(clock.getTime() + getBackoffMs(error));
      throw error;
    }
  }

  function enqueueRequest(request: ModelRequest, requester: Requester): Promise<ModelHour[][]> {
    const { priority, quotaShare } = REQUESTER_POLICIES[requester.kind];
    const queueTimeout = AbortSignal.timeout(QUEUE_TIMEOUT_MS);
    return queue.add(
      () => {
        queueTimeout.throwIfAborted();
        return sendRequest(request, quotaShare);
      },
      { priority },
    );
  }

  return {
    async fetchModelHours(request, requester) {
      if (requester.kind !== 'user') return enqueueRequest(request, requester);

      const weight = Math.ceil(getRequestWeight(request));
      try {
        await chargeClient(requester.clientKey, weight);
        return await enqueueRequest(request, requester);
      } catch (error) {
        // Retries during an outage must not use up the client's allowance.
        await refundClient(requester.clientKey, weight);
        throw error;
      }
    },

    isHalfOfDayQuotaSpent: async () =>
      (await quota.getSpentDayWeight(clock.getTime())) >= config.FORECAST_WEIGHT_PER_DAY / 2,
  };
}
