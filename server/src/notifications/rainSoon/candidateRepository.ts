import { sql } from 'kysely';
import pLimit from 'p-limit';
import { createCacheRepository } from '../../forecast/cache/cacheRepository';
import { type Cell, getCell } from '../../forecast/cache/cell';
import { FORECAST_KEY_PREFIX } from '../../forecast/forecastService';
import { isKeyAvailable } from '../outbox/isKeyAvailable';
import type { PushContext } from '../pushContext';
import { splitIntoBatches } from '../splitIntoBatches';
import type { Subscriber } from '../subscriptions/subscriptionRepository';
import { parseUpcomingForecast, type UpcomingForecast } from './upcomingForecast';

/** Followed by the place's id. The cooldown lasts while the outbox holds the key. */
export const RAIN_KEY_PREFIX = 'rainSoon:';
/** Bounds the forecasts, of about 45 kB each, that are parsed without a pause. */
const PIXEL_BATCH_SIZE = 200;
/** Lets MySQL work on one batch while another is worded, and leaves most connections to requests. */
const BATCH_CONCURRENCY = 3;

/** Subscribers that share a radar pixel and a forecast cell, and so get the same weather. */
export interface CandidateGroup {
  pixelIndex: number;
  cell: Cell;
  /** The cached forecast for `cell`, of any age. */
  forecast: UpcomingForecast | undefined;
  subscribers: Subscriber[];
}

interface CandidateRepository {
  /** Each pixel that has a subscription with rain soon on. */
  listPixelIndices: () => Promise<number[]>;
  /** Pages through the subscribers in `pixelIndices` that have rain soon on and are not in a cooldown. */
  processGroups: (
    pixelIndices: number[],
    processPage: (groups: CandidateGroup[]) => Promise<void>,
  ) => Promise<void>;
}

export function createCandidateRepository({
  database,
  clock,
  subscriptionRepository,
}: PushContext): CandidateRepository {
  const cacheRepository = createCacheRepository(database);

  async function groupSubscribers(subscribers: Subscriber[]): Promise<CandidateGroup[]> {
    const groups = new Map<string, Omit<CandidateGroup, 'forecast'>>();
    for (const subscriber of subscribers) {
      const cell = getCell(FORECAST_KEY_PREFIX, subscriber.primaryPlace);
      const key = `${subscriber.radarPixelIndex}:${cell.cacheKey}`;
      const group = groups.get(key) ?? { pixelIndex: subscriber.radarPixelIndex, cell, subscribers: [] };
      group.subscribers.push(subscriber);
      groups.set(key, group);
    }

    const values = await cacheRepository.readValues([...groups.values()].map(({ cell }) => cell.cacheKey));
    return [...groups.values()].map((group) => ({
      ...group,
      forecast: parseUpcomingForecast(values.get(group.cell.cacheKey), clock.getTime()),
    }));
  }

  return {
    async listPixelIndices() {
      const rows = await database
        .selectFrom('subscriptions')
        .select('radarPixelIndex')
        .distinct()
        .where('rainSoon', '=', true)
        .execute();
      return rows.map((row) => row.radarPixelIndex);
    },

    async processGroups(pixelIndices, processPage) {
      await pLimit(BATCH_CONCURRENCY).map(splitIntoBatches(pixelIndices, PIXEL_BATCH_SIZE), async (batch) => {
        const pages = subscriptionRepository.iterateSubscribers((where) =>
          where.and([
            where('rainSoon', '=', true),
            where('radarPixelIndex', 'in', batch),
            isKeyAvailable(where, sql`CONCAT(${RAIN_KEY_PREFIX}, primary_place_id)`),
          ]),
        );
        for await (const subscribers of pages) await processPage(await groupSubscribers(subscribers));
      });
    },
  };
}
