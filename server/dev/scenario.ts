import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { type EpochMs, getRomeInstant } from '@copriti/core/time';
import { z } from 'zod';
import { faultSchema } from './standIns/injectFault';

const SCENARIO_DIRECTORY = path.join(import.meta.dirname, 'scenarios');

/** Each stand-in validates its own section, such as `forecast`. */
export const scenarioSchema = z.looseObject({
  description: z.string().default(''),
  date: z.iso.date().default('2027-04-15'),
  startTime: z.iso.time({ precision: -1 }).default('08:00'),
  /** Faults by stand-in name. */
  faults: z.record(z.string(), faultSchema).default({}),
});

export type Scenario = z.output<typeof scenarioSchema>;

export function listScenarioNames(): string[] {
  return readdirSync(SCENARIO_DIRECTORY).map((fileName) => path.parse(fileName).name);
}

export function readScenario(name: string): Scenario {
  const names = listScenarioNames();
  if (!names.includes(name))
    throw new Error(`Unknown scenario "${name}"; expected one of ${names.join(', ')}`);
  return scenarioSchema.parse(
    JSON.parse(readFileSync(path.join(SCENARIO_DIRECTORY, `${name}.json`), 'utf8')),
  );
}

export function getScenarioStart({ date, startTime }: Scenario): EpochMs {
  return getRomeInstant(date, startTime);
}
