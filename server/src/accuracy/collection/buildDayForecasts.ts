import { getReliability, getWakingHours, isUmbrellaHour } from '@copriti/core/advice';
import { findDay, getHoursOfDate } from '@copriti/core/forecast';
import { addDays, type EpochMs, getRomeDate } from '@copriti/core/time';
import { blendForecast } from '../../forecast/blend/blendForecast';
import type { ModelHour } from '../../forecast/modelHours';
import { getDayInterval } from '../dayInterval';
import type { Station } from '../stations';
import { BLEND_SOURCE, type DayForecast, LEAD_DAYS } from '../types';

function selectModel(modelHours: readonly ModelHour[], model: string): ModelHour[] {
  return modelHours.map(({ time, models }) => ({
    time,
    models: models.filter((values) => values.model === model),
  }));
}

/** The forecasts of the blend and of each model. A source has none for a day of which it lacks any hour. */
export function buildDayForecasts(
  modelHours: readonly ModelHour[],
  station: Station,
  issuedAt: EpochMs,
): DayForecast[] {
  function buildSourceForecasts(source: string, sourceHours: readonly ModelHour[]): DayForecast[] {
    const forecast = blendForecast(sourceHours, station, issuedAt);
    return LEAD_DAYS.flatMap((leadDays) => {
      const date = addDays(getRomeDate(issuedAt), leadDays);
      const day = findDay(forecast, date);
      if (!day || getHoursOfDate(forecast.hours, date).length < getDayInterval(date).hourCount) return [];
      return {
        stationId: station.id,
        date,
        leadDays,
        source,
        issuedAt: new Date(issuedAt),
        minC: day.minC,
        maxC: day.maxC,
        isWet: getWakingHours(forecast.hours, date).some(isUmbrellaHour),
        reliability: source === BLEND_SOURCE ? getReliability(day, issuedAt) : null,
      };
    });
  }

  const models = modelHours[0]?.models ?? [];
  return [
    ...buildSourceForecasts(BLEND_SOURCE, modelHours),
    ...models.flatMap(({ model }) => buildSourceForecasts(model, selectModel(modelHours, model))),
  ];
}
