import { ALERT_LEVELS, ALERT_PHENOMENA, ALERT_SOURCES, type AlertReport } from '@copriti/core/alerts';
import compression from 'compression';
import type { IRouter } from 'express';
import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { parseInput } from '../http/parseInput';
import { coordinatesQuerySchema, describeJson, describeProblem } from '../http/schemas';
import type { AlertService } from './alertService';

const querySchema = coordinatesQuerySchema.extend({
  municipality: z.string().max(200).optional().describe('A name. Adds the nearby zones that list it'),
});
const alertSchema = z
  .object({
    id: z.string(),
    source: z
      .enum(ALERT_SOURCES)
      .describe("dpc is the official alert; meteoalarm is the Aeronautica Militare's regional warning"),
    areaCode: z.string(),
    areaName: z.string(),
    level: z.enum(ALERT_LEVELS),
    phenomenon: z.enum(ALERT_PHENOMENA),
    validFrom: z.iso.datetime(),
    validTo: z.iso.datetime(),
    issuedAt: z.iso.datetime(),
    text: z.string().describe("The issuer's Italian text, unchanged"),
    englishText: z.string().nullable().describe("The issuer's own English version of text"),
    note: z.string().nullable().describe("The bulletin's remarks for the whole country, unchanged"),
  })
  .meta({ id: 'Alert' });
const sourceStateSchema = z
  .object({
    isCurrent: z.boolean().describe('When false, the absence of alerts from this source means unknown'),
    checkedAt: z.iso.datetime().nullable().describe('The last successful check'),
  })
  .meta({ id: 'AlertSourceState' });
const reportSchema = z
  .object({
    areaCode: z
      .string()
      .nullable()
      .describe('The civil protection zone; null abroad and before the first bulletin'),
    alerts: z.array(alertSchema).describe('Unexpired, the highest level first'),
    sources: z.object({ dpc: sourceStateSchema, meteoalarm: sourceStateSchema }),
  })
  .meta({ id: 'AlertReport' }) satisfies z.ZodType<AlertReport>;

export const alertPaths: ZodOpenApiPathsObject = {
  '/alerts': {
    get: {
      operationId: 'getAlerts',
      summary: 'Civil protection alerts and regional warnings for a point',
      requestParams: { query: querySchema },
      responses: {
        200: describeJson('The alerts, and whether each source is current', reportSchema),
        400: describeProblem("A parameter is missing or outside Italy's surroundings"),
        429: describeProblem('The client exceeded a rate limit'),
      },
    },
  },
};

export function addAlertRoutes(app: IRouter, alertService: AlertService): void {
  app.get('/alerts', compression(), (request, response) => {
    response.json(alertService.getReport(parseInput(querySchema, request.query)));
  });
}
