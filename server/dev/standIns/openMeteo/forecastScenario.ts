import { z } from 'zod';

/** Values for the hours from `from` until `to`, as the user sees them. */
const periodSchema = z.strictObject({
  from: z.int().min(0).max(23),
  to: z.int().min(1).max(24),
  precipMm: z.number().optional(),
  precipProb: z.number().optional(),
  cloudPct: z.number().optional(),
  windKmh: z.number().optional(),
  gustKmh: z.number().optional(),
  /** Only storm and fog codes survive the blend, which derives all others. */
  weatherCode: z.int().optional(),
});

const daySchema = z.strictObject({
  minC: z.number().default(12),
  maxC: z.number().default(20),
  cloudPct: z.number().default(15),
  windKmh: z.number().default(8),
  windDirDeg: z.number().default(45),
  spread: z.number().default(0.8),
  periods: z.array(periodSchema).default([]),
});

/** The `forecast` section of a scenario. */
export const forecastScenarioSchema = z
  .strictObject({
    /** When true, the values hold at Bologna and change with distance and elevation. */
    variesByPlace: z.boolean().default(false),
    /** When `variesByPlace` is true, the depth at 2,000 m. */
    snowDepthM: z.number().nullable().default(0),
    /** All past days; defaults to the first of `days` without its periods. */
    yesterday: daySchema.optional(),
    /** From the scenario's date on; the last one repeats. */
    days: z.tuple([daySchema], daySchema).prefault([{}]),
  })
  .prefault({});

export type ForecastScenario = z.output<typeof forecastScenarioSchema>;
type ScenarioDay = z.output<typeof daySchema>;

export function getScenarioDay({ days, yesterday }: ForecastScenario, dayIndex: number): ScenarioDay {
  if (dayIndex < 0) return yesterday ?? { ...days[0], periods: [] };
  return days[Math.min(dayIndex, days.length - 1)] ?? days[0];
}
