import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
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
    const summaries = new Map<string, ForecastSummary>();
    for (const [index, cell] of cells.entries()) {
      const summary = blendSummary(modelHoursByCell[index] ?? [], cell, fetchedAt);
      if (summary.days.length > 0) summaries.set(cell.cacheKey, summary);
      // Blending a full request at once would hold up other requests for a third of a second.
      await yieldToEventLoop();
    }
    if (summaries.size === 0) throw new Error('Open-Meteo returned no complete day');
    return summaries;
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
