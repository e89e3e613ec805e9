import type { QuotaWindowName } from './quota/quotaRepository';

export interface ForecastTables {
  forecastCache: { cacheKey: string; fetchedAt: Date; body: string };
  forecastQuota: {
    windowName: QuotaWindowName;
    startedAt: Date | null;
    spentWeight: number;
    blockedUntil: Date | null;
  };
}
