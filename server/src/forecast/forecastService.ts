import { type Forecast, FORECAST_DAY_COUNT, getHoursBetween } from '@copriti/core/forecast';
import type { ForecastPoint } from '@copriti/core/places';
import {
  addDays,
  type CalendarDate,
  type EpochMs,
  getRomeDate,
  getRomeInstant,
  HOUR_MS,
} from '@copriti/core/time';
import type { ServerContext } from '../feature';
import { HttpError } from '../http/HttpError';
import { blendForecast } from './blend/blendForecast';
import type { Cell } from './cache/cell';
import { createCellCache } from './cache/cellCache';
import { forecastSchema } from './forecastSchema';
import { listForecastVariables } from './modelHours';
import type { ModelSource } from './quota/modelSource';
import type { Requester } from './quota/requester';

export const FORECAST_KEY_PREFIX = 'forecast';
const PAST_HOUR_COUNT = 48;

export interface ForecastService {
  /** Returns the same object until the data or the date changes. Throws an `HttpError` when there is no data. */
  getForecast: (lat: number, lon: number, elevationM: number, requester: Requester) => Promise<Forecast>;
  /** The cached forecast of any age. Costs no quota. */
  getCachedForecast: (point: ForecastPoint) => Promise<Forecast | undefined>;
}

/** `undefined` when `forecast` has no day left. */
function selectWeek(forecast: Forecast, today: CalendarDate): Forecast | undefined {
  const endDate = addDays(today, FORECAST_DAY_COUNT);
  const days = forecast.days.filter((day) => day.date >= today && day.date < endDate);
  if (days.length === 0) return undefined;

  const start = getRomeInstant(today, '00:00') - PAST_HOUR_COUNT * HOUR_MS;
  const hours = getHoursBetween(forecast.hours, start, getRomeInstant(endDate, '00:00'));
  return { fetchedAt: forecast.fetchedAt, hours, days };
}

export function createForecastService(context: ServerContext, modelSource: ModelSource): ForecastService {
  const { config, clock } = context;

  async function fetchForecasts(cells: Cell[], requester: Requester): Promise<Map<string, Forecast>> {
    const forecasts = new Map<string, Forecast>();
    for (const cell of cells) {
      const request = {
        points: [cell],
        models: config.FORECAST_MODELS,
        variables: listForecastVariables(cell.elevationM),
      };
      const [modelHours = []] = await modelSource.fetchModelHours(request, requester);
      const forecast = blendForecast(modelHours, cell, clock.getTime());
      if (forecast.days.length === 0) throw new Error('Open-Meteo returned no complete day');
      forecasts.set(cell.cacheKey, forecast);
    }
    return forecasts;
  }

  const cache = createCellCache(context, modelSource, {
    keyPrefix: FORECAST_KEY_PREFIX,
    schema: forecastSchema,
    maxMemoryEntryCount: 1000,
    maxAgeMs: HOUR_MS,
    extendedMaxAgeMs: 6 * HOUR_MS,
    fetchValues: fetchForecasts,
  });
  const selectedWeeks = new WeakMap<Forecast, { week: Forecast | undefined; expiresAt: EpochMs }>();

  function getCurrentWeek(forecast: Forecast | undefined): Forecast | undefined {
    if (!forecast) return undefined;
    const selection = selectedWeeks.get(forecast);
    if (selection && clock.getTime() < selection.expiresAt) return selection.week;

    const today = getRomeDate(clock.getTime());
    const week = selectWeek(forecast, today);
    selectedWeeks.set(forecast, { week, expiresAt: getRomeInstant(addDays(today, 1), '00:00') });
    return week;
  }

  return {
    async getForecast(lat, lon, elevationM, requester) {
      const [forecast] = await cache.getValues([{ lat, lon, elevationM }], requester);
      const week = getCurrentWeek(forecast);
      if (!week) throw new HttpError(503, 'The forecast source is unavailable and the cache has expired');
      return week;
    },

    getCachedForecast: async (point) => getCurrentWeek(await cache.getCachedValue(point)),
  };
}
