import { createAccuracyRepository } from '../../src/accuracy/accuracyRepository';
import type { ServerContext } from '../../src/feature';
import type { Scenario } from '../scenario';
import { accuracyScenarioSchema } from './accuracyScenario';
import { buildSampleHistory } from './sampleHistory';

/** Returns a function that stores the sample history on its first call, so that a scenario starts without the cost. */
export function createHistorySeeder(
  scenario: Scenario,
  { config, database }: Pick<ServerContext, 'config' | 'database'>,
): () => Promise<void> {
  async function saveHistory(): Promise<void> {
    if (!accuracyScenarioSchema.parse(scenario.accuracy).hasSampleHistory) return;
    const repository = createAccuracyRepository(database);
    const { forecasts, observations } = buildSampleHistory(scenario.date, config.FORECAST_MODELS);
    await repository.saveForecasts(forecasts);
    await repository.saveObservations(observations);
  }

  let savePromise: Promise<void> | undefined;
  return () => (savePromise ??= saveHistory());
}
