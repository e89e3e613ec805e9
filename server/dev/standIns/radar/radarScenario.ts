import { z } from 'zod';

const clockTimeSchema = z.iso.time({ precision: -1 });

/** A roughly elliptical area whose centre passes over `lat` and `lon` at `time`. */
const rainAreaSchema = z.strictObject({
  lat: z.number(),
  lon: z.number(),
  time: clockTimeSchema,
  /** The extent along the motion. */
  depthKm: z.number().positive(),
  /** The extent across the motion. */
  widthKm: z.number().positive(),
  peakMmH: z.number().positive(),
});

/** The `radar` section of a scenario. */
export const radarScenarioSchema = z.strictObject({
  speedKmh: z.number().default(40),
  /** The direction towards which the rain moves, clockwise from north. */
  headingDeg: z.number().default(70),
  rainAreas: z.array(rainAreaSchema).default([]),
  /** The frames that are never published. */
  missingTimes: z.array(clockTimeSchema).default([]),
});

export type RadarScenario = z.output<typeof radarScenarioSchema>;
export type RainArea = z.output<typeof rainAreaSchema>;
