import {
  type Clock,
  type EpochMs,
  floorInstant,
  getRomeDate,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@copriti/core/time';
import express, { type Request, type IRouter } from 'express';
import helmet from 'helmet';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { ZodOpenApiPathsObject } from 'zod-openapi';
import { encodeBody, type EncodedBody, JSON_HEADERS, sendEncodedBody } from '../http/encodedBody';
import { describeJson, describeProblem } from '../http/schemas';
import type { AccuracyRepository } from './accuracyRepository';
import { renderPage, STATIC_DIRECTORY } from './page/renderPage';
import { PAGE_LANGUAGES, type PageLanguage } from './page/strings';
import { loadReport } from './report/loadReport';
import { accuracyReportSchema } from './report/reportSchema';

const CACHE_PERIOD_MS = 10 * MINUTE_MS;
const CACHE_HEADERS = { 'Cache-Control': `public, max-age=${CACHE_PERIOD_MS / SECOND_MS}` };
const PAGE_HEADERS = {
  ...CACHE_HEADERS,
  'Content-Type': 'text/html; charset=utf-8',
  Vary: 'Accept-Language, Accept-Encoding',
};

const pageQuerySchema = z.object({
  lang: z.enum(PAGE_LANGUAGES).optional().describe('Takes precedence over Accept-Language'),
});

export const accuracyPaths: ZodOpenApiPathsObject = {
  '/accuracy': {
    get: {
      operationId: 'getAccuracyPage',
      summary: 'The public page that compares forecasts with observations',
      requestParams: { query: pageQuerySchema },
      responses: {
        200: { description: 'The page', content: { 'text/html': {} } },
        429: describeProblem('The client exceeded a rate limit'),
      },
    },
  },
  '/accuracy.json': {
    get: {
      operationId: 'getAccuracyReport',
      summary: 'Forecast errors at Italian airports over the past 30 days',
      responses: {
        200: describeJson('The data of the accuracy page', accuracyReportSchema),
        429: describeProblem('The client exceeded a rate limit'),
      },
    },
  },
};

/** Narrows helmet's default policy, which allows scripts and third-party styles and fonts. */
const setPageHeaders = helmet({
  contentSecurityPolicy: {
    directives: {
      scriptSrc: "'none'",
      styleSrc: "'self'",
      fontSrc: "'self'",
      // Every resource has the page's own scheme, so an upgrade could only break a plain HTTP deployment.
      upgradeInsecureRequests: null,
    },
  },
});

/** A reader of neither language is more likely to know English. */
function selectLanguage(request: Request): PageLanguage {
  const language =
    pageQuerySchema.safeParse(request.query).data?.lang ?? request.acceptsLanguages(...PAGE_LANGUAGES);
  return language === 'it' ? 'it' : 'en';
}

type Bodies = Record<PageLanguage | 'json', EncodedBody>;

export function addAccuracyRoutes(app: IRouter, clock: Clock, repository: AccuracyRepository): void {
  const bodiesByPeriod = new LRUCache<EpochMs, Bodies>({
    // Evicting the previous period would abort a load that is still in progress.
    max: 2,
    async fetchMethod(periodStart) {
      const report = await loadReport(repository, getRomeDate(periodStart));
      return {
        json: encodeBody(JSON.stringify(report), { ...CACHE_HEADERS, ...JSON_HEADERS }),
        it: encodeBody(renderPage(report, 'it'), PAGE_HEADERS),
        en: encodeBody(renderPage(report, 'en'), PAGE_HEADERS),
      };
    },
  });
  const getBodies = (): Promise<Bodies> =>
    bodiesByPeriod.forceFetch(floorInstant(clock.getTime(), CACHE_PERIOD_MS));

  app
    .use('/accuracy', setPageHeaders)
    .get('/accuracy', async (request, response) => {
      const bodies = await getBodies();
      sendEncodedBody(request, response, bodies[selectLanguage(request)]);
    })
    .get('/accuracy.json', async (request, response) => {
      const bodies = await getBodies();
      sendEncodedBody(request, response, bodies.json);
    })
    .use('/accuracy/static', express.static(STATIC_DIRECTORY, { maxAge: HOUR_MS }));
}
