import { SECOND_MS } from '@copriti/core/time';
import { z } from 'zod';
import { parseJsonBody } from '../../upstream/parseJsonBody';
import type { ModelHour, ModelRequest, ModelValues, ModelVariable } from '../modelHours';
import { getVariableName } from './variables';

const MIN_PRECIPITATION_CODE = 51;
const OVERCAST_CODE = 3;
const VARIABLES_STAMPED_AT_HOUR_END: ModelVariable[] = ['precipMm', 'precipProb', 'snowfallCm', 'gustKmh'];

const columnSchema = z.array(z.number().nullable());
const hourlySchema = z.object({ time: z.array(z.number()) }).catchall(columnSchema);
// One location arrives as an object, several as an array.
const responseSchema = z.preprocess((value) => [value].flat(), z.array(z.object({ hourly: hourlySchema })));

type Column = z.output<typeof columnSchema>;
type Hourly = z.output<typeof hourlySchema>;

/** A precipitation code describes the preceding hour; any other code describes its own instant. */
function readWeatherCode(column: Column, index: number): number | undefined {
  const startCode = column[index] ?? undefined;
  const endCode = column[index + 1] ?? undefined;
  if (endCode !== undefined && endCode >= MIN_PRECIPITATION_CODE) return endCode;
  return startCode !== undefined && startCode >= MIN_PRECIPITATION_CODE ? OVERCAST_CODE : startCode;
}

/** The value for the hour that starts at row `index`. */
function readValue(column: Column, variable: ModelVariable, index: number): number | undefined {
  if (variable === 'weatherCode') return readWeatherCode(column, index);
  return column[VARIABLES_STAMPED_AT_HOUR_END.includes(variable) ? index + 1 : index] ?? undefined;
}

function readLocation(hourly: Hourly, { models, variables }: ModelRequest, elevationM: number): ModelHour[] {
  // When one model alone covers the location, its keys have no suffix and it is not named.
  const hasSuffixes = !(getVariableName('tempC', elevationM) in hourly);
  const modelColumns = (hasSuffixes ? models : models.slice(0, 1)).map((model) => ({
    model,
    columns: variables.map((variable) => {
      const name = getVariableName(variable, elevationM);
      return { variable, column: hourly[hasSuffixes ? `${name}_${model}` : name] ?? [] };
    }),
  }));

  return hourly.time.map((unixSeconds, index) => ({
    time: unixSeconds * SECOND_MS,
    models: modelColumns.map(({ model, columns }) => {
      const values: ModelValues = { model };
      for (const { variable, column } of columns) values[variable] = readValue(column, variable, index);
      return values;
    }),
  }));
}

/** Returns the hours of each of `request.points`, in the same order. */
export function parseModelHours(body: Buffer, request: ModelRequest): ModelHour[][] {
  const locations = parseJsonBody(responseSchema, body);
  return request.points.map((point, index) => {
    const location = locations[index];
    if (!location)
      throw new Error(`Open-Meteo returned ${locations.length} locations, expected ${request.points.length}`);
    return readLocation(location.hourly, request, point.elevationM);
  });
}
