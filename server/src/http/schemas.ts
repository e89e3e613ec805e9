import { SERVICE_AREA } from '@copriti/core/places';
import { z } from 'zod';
import type { ZodOpenApiResponseObject } from 'zod-openapi';

const problemSchema = z
  .object({ title: z.string(), status: z.int(), detail: z.string() })
  .meta({ id: 'Problem' });
export type Problem = z.output<typeof problemSchema>;

const latSchema = z.number().min(SERVICE_AREA.minLat).max(SERVICE_AREA.maxLat);
const lonSchema = z.number().min(SERVICE_AREA.minLon).max(SERVICE_AREA.maxLon);
const elevationSchema = z.number().min(-50).max(5000);

/** Unlike `z.coerce.number()`, this rejects an empty value instead of reading it as 0. */
function acceptNumericString(schema: z.ZodNumber): z.ZodType<number> {
  return z.preprocess((value) => (typeof value === 'string' && value.trim() ? Number(value) : value), schema);
}

export const forecastPointSchema = z.object({ lat: latSchema, lon: lonSchema, elevationM: elevationSchema });
export const coordinatesQuerySchema = z.object({
  lat: acceptNumericString(latSchema),
  lon: acceptNumericString(lonSchema),
});
export const forecastPointQuerySchema = coordinatesQuerySchema.extend({
  elevationM: acceptNumericString(elevationSchema),
});

export function describeJson(
  description: string,
  schema: z.ZodType,
): Required<Pick<ZodOpenApiResponseObject, 'description' | 'content'>> {
  return { description, content: { 'application/json': { schema } } };
}

export function describeProblem(description: string): ZodOpenApiResponseObject {
  return { description, content: { 'application/problem+json': { schema: problemSchema } } };
}
