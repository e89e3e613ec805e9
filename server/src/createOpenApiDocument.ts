import { createDocument } from 'zod-openapi';
import { accuracyPaths } from './accuracy/accuracyRoutes';
import { alertPaths } from './alerts/alertRoutes';
import { feedbackPaths } from './feedback/feedbackRoutes';
import { forecastPaths } from './forecast/forecastRoutes';
import { summaryPaths } from './forecast/summaries/summaryRoutes';
import { healthPaths } from './health/healthRoutes';
import { subscriptionPaths } from './notifications/subscriptions/subscriptionRoutes';
import { nowcastPaths } from './radar/nowcastRoutes';
import { radarFramePaths } from './radarFrames/frameRoutes';

export function createOpenApiDocument(): object {
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Copriti API', version: '1.0.0' },
    paths: {
      ...forecastPaths,
      ...summaryPaths,
      ...nowcastPaths,
      ...radarFramePaths,
      ...alertPaths,
      ...subscriptionPaths,
      ...feedbackPaths,
      ...accuracyPaths,
      ...healthPaths,
    },
  });
}
