import type { ForecastSummary } from '@copriti/core/forecast';
import type { AlertService } from '../alerts/alertService';
import type { ServerContext } from '../feature';
import type { CellCache } from '../forecast/cache/cellCache';
import type { ForecastService } from '../forecast/forecastService';
import type { RadarService } from '../radar/radarService';
import type { Outbox } from './outbox/outbox';
import type { SubscriptionRepository } from './subscriptions/subscriptionRepository';

export interface WeatherServices {
  forecastService: ForecastService;
  summaryCache: CellCache<ForecastSummary>;
  radarService: RadarService;
  alertService: AlertService;
}

/** The dependencies of a job that enqueues pushes. */
export interface PushContext extends ServerContext, WeatherServices {
  subscriptionRepository: SubscriptionRepository;
  outbox: Outbox;
}
