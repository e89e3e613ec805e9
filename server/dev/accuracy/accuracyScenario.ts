import { z } from 'zod';

/** The `accuracy` section of a scenario. */
export const accuracyScenarioSchema = z
  .strictObject({
    /** The number of stations at which the jobs run. Each costs one forecast request at the start. */
    stationCount: z.int().default(0),
    hasSampleHistory: z.boolean().default(true),
    /** How much warmer the METAR reports are than the scenario's forecast. */
    observedOffsetC: z.number().default(0),
    /** The hours of the day without METAR reports. */
    missingHours: z.array(z.int()).default([]),
  })
  .prefault({});
