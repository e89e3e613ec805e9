import type { Express } from 'express';
import { createAccuracyFeature } from './accuracy/accuracyFeature';
import { createAlertsFeature } from './alerts/alertsFeature';
import type { Feature, ServerContext } from './feature';
import { createFeedbackFeature } from './feedback/feedbackFeature';
import { createForecastFeature } from './forecast/forecastFeature';
import { addHealthRoutes } from './health/healthRoutes';
import { createApp } from './http/createApp';
import { createJobRunner, type JobRunner } from './jobs/jobRunner';
import { createNotificationsFeature } from './notifications/notificationsFeature';
import { createRadarFeature } from './radar/radarFeature';
import { createRadarFramesFeature } from './radarFrames/radarFramesFeature';

export interface Application {
  app: Express;
  jobRunner: JobRunner;
  /** Waits for running jobs and releases the features' resources. The database stays open. */
  close: () => Promise<void>;
}

/** `runJobsOnce` follows this order, so the weather sources precede the features that read them. */
function createFeatures(context: ServerContext): Feature[] {
  const { forecastService, summaryCache, modelSource, ...forecast } = createForecastFeature(context);
  const { radarService, ...radar } = createRadarFeature(context, forecastService);
  const { alertService, ...alerts } = createAlertsFeature(context);
  return [
    forecast,
    radar,
    alerts,
    createNotificationsFeature(context, { forecastService, summaryCache, radarService, alertService }),
    createFeedbackFeature(context),
    createRadarFramesFeature(context, radarService),
    createAccuracyFeature(context, modelSource),
  ];
}

export function createApplication(context: ServerContext): Application {
  const features = createFeatures(context);
  const jobRunner = createJobRunner(
    features.flatMap((feature) => feature.jobs ?? []),
    context,
  );

  return {
    app: createApp(context, (app) => {
      for (const feature of features) feature.addRoutes(app);
      addHealthRoutes(app, context, features, jobRunner);
    }),
    jobRunner,
    async close() {
      await jobRunner.stopJobs();
      for (const feature of features) await feature.close?.();
    },
  };
}
