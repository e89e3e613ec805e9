import type { ForecastSummary } from '@copriti/core/forecast';
import { HOUR_MS } from '@copriti/core/time';
import type { ServerContext } from '../../feature';
import type { Cell } from '../cache/cell';
import { type CellCache, createCellCache } from '../cache/cellCache';
import { SKY_VARIABLES } from '../modelHours';
import type { ModelSource } from '../quota/modelSource';
import type { Requester } from '../quota/requester';
import { blendSummary } from './blendSummary';
import { summarySchema } from './summarySchema';

export function createSummaryCache(
  context: ServerContext,
  modelSource: ModelSource,
): CellCache<ForecastSummary> {
  async function fetchSummaries(cells: Cell[], requester: Requester): Promise<Map<string, ForecastSummary>> {
    const request = { points: cells, models: context.config.SUMMARY_MODELS, variables: SKY_VARIABLES };
    const modelHoursByCell = await modelSource.fetchModelHours(request, requester);
    const fetchedAt = context.clock.getTime();
    const entries = cells
      .map(
        (cell, index) =>
          [cell.cacheKey, blendSummary(modelHoursByCell[index] ?? [], cell, fetchedAt)] as const,
      )
      .filter(([, summary]) => summary.days.length > 0);
    if (entries.length === 0) throw new Error('Open-Meteo returned no complete day');
    return new Map(entries);
  }

  return createCellCache(context, modelSource, {
    keyPrefix: 'summary',
    schema: summarySchema,
    maxMemoryEntryCount: 5000,
    maxAgeMs: 6 * HOUR_MS,
    extendedMaxAgeMs: 12 * HOUR_MS,
    fetchValues: fetchSummaries,
  });
}
