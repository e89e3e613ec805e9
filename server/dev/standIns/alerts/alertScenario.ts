import { ALERT_LEVELS } from '@copriti/core/alerts';
import {
  addDays,
  type CalendarDate,
  type EpochMs,
  getRomeClockTime,
  getRomeDate,
  getRomeHour,
  getRomeInstant,
} from '@copriti/core/time';
import { z } from 'zod';

const clockTimeSchema = z.iso.time({ precision: -1 });
const periodSchema = z.strictObject({
  level: z.enum(ALERT_LEVELS),
  /** Days after the scenario's date. */
  dayOffset: z.int().default(0),
  from: clockTimeSchema.default('00:00'),
  to: clockTimeSchema.default('23:59'),
});
const zoneAlertSchema = periodSchema.extend({
  zoneCode: z.string(),
  phenomenon: z.enum(['flood', 'storm', 'landslide']),
});
const warningSchema = periodSchema.extend({
  regionCode: z.string(),
  regionName: z.string(),
  phenomenon: z.enum(['wind', 'snow', 'storm', 'fog', 'heat', 'rain']),
});

/** The `alerts` section of a scenario. Without it, both sources are green. */
export const alertScenarioSchema = z
  .strictObject({
    bulletin: z.array(zoneAlertSchema).default([]),
    /** Complete replacements of `bulletin`, in order of `time` on the scenario's date. */
    updates: z
      .array(z.strictObject({ time: clockTimeSchema, bulletin: z.array(zoneAlertSchema) }))
      .default([]),
    warnings: z.array(warningSchema).default([]),
  })
  .prefault({});

export type ZoneAlert = z.output<typeof zoneAlertSchema>;
export type RegionWarning = z.output<typeof warningSchema>;

export const CAP_SEVERITIES = { yellow: 'Moderate', orange: 'Severe', red: 'Extreme' };

/** Europe/Rome time with its offset, as both sources write it. */
export function formatCapInstant(time: EpochMs): string {
  const offsetHours = (getRomeHour(time) - new Date(time).getUTCHours() + 24) % 24;
  return `${getRomeDate(time)}T${getRomeClockTime(time)}:00+0${offsetHours}:00`;
}

export function getCapValidity(
  { dayOffset, from, to }: z.output<typeof periodSchema>,
  scenarioDate: CalendarDate,
): { onset: string; expires: string } {
  const date = addDays(scenarioDate, dayOffset);
  return {
    onset: formatCapInstant(getRomeInstant(date, from)),
    expires: formatCapInstant(getRomeInstant(date, to)),
  };
}
