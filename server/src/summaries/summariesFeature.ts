import type { Feature, ServerContext } from '../feature';
import type { ModelSource } from '../forecast/quota/modelSource';
import { createSummaryCache } from './summaryCache';
import { createSummaryRouter } from './summaryRoutes';

export function createSummariesFeature(context: ServerContext, modelSource: ModelSource): Feature {
  return { router: createSummaryRouter(createSummaryCache(context, modelSource)) };
}
