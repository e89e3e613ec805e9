import type { Express } from 'express';
import { createAccuracyFeature } from './accuracy/accuracyFeature';
import { createAlertsFeature } from './alerts/alertsFeature';
import type { Feature, ServerContext } from './feature';
import { createFeedbackFeature } from './feedback/feedbackFeature';
import { createForecastFeature } from './forecast/forecastFeature';
import { createHealthRouter } from './health/healthRoutes';
import { createApp } from './http/createApp';
import { createJobRunner, type JobRunner } from './jobs/jobRunner';
import { createNotificationsFeature } from './notifications/notificationsFeature';
import { createRainSoonFeature } from './notifications/rainSoon/rainSoonFeature';
import { createRadarFeature } from './radar/radarFeature';
import { createScheduledPushesFeature } from './scheduledPushes/scheduledPushesFeature';
import { createRadarFramesFeature } from './radarFrames/radarFramesFeature';
import { createSummariesFeature } from './summaries/summariesFeature';

export interface Application {
  app: Express;
  jobRunner: JobRunner;
  /** Waits for running jobs and releases the features' resources. The database stays open. */
  close: () => Promise<void>;
}

function createFeatures(context: ServerContext): Feature[] {
  const forecast = createForecastFeature(context);
  const summaries = createSummariesFeature(context, forecast.modelSource);
  const radar = createRadarFeature(context, forecast.forecastService);
  const radarFrames = createRadarFramesFeature(context, radar.radarService);
  const notifications = createNotificationsFeature(context);
  const alerts = createAlertsFeature(context, notifications);
  const rainSoon = createRainSoonFeature(
    context,
    notifications,
    radar.radarService,
    forecast.forecastService,
  );
  const scheduledPushes = createScheduledPushesFeature(
    context,
    notifications,
    forecast.forecastService,
    alerts.alertService,
  );
  const feedback = createFeedbackFeature(context);
  const accuracy = createAccuracyFeature(context, forecast.modelSource);
  // `runJobsOnce` follows this order: sources, then the features that enqueue pushes, then delivery.
  return [
    forecast,
    summaries,
    radar,
    alerts,
    rainSoon,
    scheduledPushes,
    notifications,
    feedback,
    radarFrames,
    accuracy,
  ];
}

export function createApplication(context: ServerContext): Application {
  const features = createFeatures(context);
  const jobRunner = createJobRunner(
    features.flatMap((feature) => feature.jobs ?? []),
    context,
  );
  const routers = features.flatMap((feature) => feature.router ?? []);

  return {
    app: createApp([...routers, createHealthRouter(context, features, jobRunner)], context),
    jobRunner,
    async close() {
      await jobRunner.stopJobs();
      for (const feature of features) await feature.close?.();
    },
  };
}
