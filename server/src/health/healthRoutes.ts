import { type EpochMs, SECOND_MS } from '@copriti/core/time';
import type { IRouter } from 'express';
import { sql } from 'kysely';
import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import type { Feature, ServerContext } from '../feature';
import { describeJson } from '../http/schemas';
import type { JobRunner } from '../jobs/jobRunner';

const agesSchema = z.record(z.string(), z.int().nullable());
const healthSchema = z
  .object({
    database: z.enum(['up', 'down']),
    sourceAgeSeconds: agesSchema.describe("The age of each source's newest data; null when there is none"),
    jobAgeSeconds: agesSchema.describe("The time since each job's last success on this replica"),
  })
  .meta({ id: 'Health' });
type Health = z.output<typeof healthSchema>;

export const healthPaths: ZodOpenApiPathsObject = {
  '/health': {
    get: {
      operationId: 'getHealth',
      summary: 'Database state, and the age of each source and job',
      responses: {
        200: describeJson('The database is reachable', healthSchema),
        503: describeJson('The database is unreachable', healthSchema),
      },
    },
  },
};

function toAgesInSeconds(times: Record<string, EpochMs | null>, now: EpochMs): Record<string, number | null> {
  return Object.fromEntries(
    Object.entries(times).map(([name, time]) => [
      name,
      time === null ? null : Math.round((now - time) / SECOND_MS),
    ]),
  );
}

export function addHealthRoutes(
  app: IRouter,
  { database, clock, logger }: ServerContext,
  features: Feature[],
  jobRunner: JobRunner,
): void {
  async function getHealth(): Promise<Health> {
    const now = clock.getTime();
    const jobAgeSeconds = toAgesInSeconds(jobRunner.getLastSuccessTimes(), now);
    try {
      await sql`SELECT 1`.execute(database);
      const sourceTimes: Record<string, EpochMs | null> = {};
      for (const feature of features) Object.assign(sourceTimes, await feature.getSourceTimes?.());
      return { database: 'up', sourceAgeSeconds: toAgesInSeconds(sourceTimes, now), jobAgeSeconds };
    } catch (error) {
      logger.error({ err: error }, 'health check failed');
      return { database: 'down', sourceAgeSeconds: {}, jobAgeSeconds };
    }
  }

  app.get('/health', async (_request, response) => {
    const health = await getHealth();
    response.status(health.database === 'up' ? 200 : 503).json(health);
  });
}
