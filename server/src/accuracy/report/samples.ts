import { groupBy } from '@copriti/core/collections';
import { addDays } from '@copriti/core/time';
import {
  BASELINE_DAY_OFFSET,
  BASELINE_SOURCE,
  BLEND_SOURCE,
  type DayForecast,
  type DayObservation,
  type DayWeather,
  type StationDay,
} from '../types';

export interface Sample extends DayForecast {
  observed: DayWeather;
}

/** Returns `null` for a day with too few reports, and `undefined` for one that has not been fetched. */
export type ObservationLookup = (stationDay: StationDay) => DayWeather | null | undefined;

function getStationDayKey({ stationId, date }: StationDay): string {
  return `${stationId}:${date}`;
}

export function createObservationLookup(observations: readonly DayObservation[]): ObservationLookup {
  const weatherByKey = new Map(observations.map((day) => [getStationDayKey(day), day.weather]));
  return (stationDay) => weatherByKey.get(getStationDayKey(stationDay));
}

function listBaselineForecasts(
  forecasts: readonly DayForecast[],
  findObservation: ObservationLookup,
): DayForecast[] {
  return forecasts
    .filter((forecast) => forecast.source === BLEND_SOURCE)
    .flatMap((forecast) => {
      const date = addDays(forecast.date, BASELINE_DAY_OFFSET - forecast.leadDays);
      const weather = findObservation({ stationId: forecast.stationId, date });
      return weather ? { ...forecast, ...weather, source: BASELINE_SOURCE, reliability: null } : [];
    });
}

/** Pairs `forecasts`, and the baseline of each blend among them, with their observations. */
export function listSamples(forecasts: readonly DayForecast[], findObservation: ObservationLookup): Sample[] {
  return [...forecasts, ...listBaselineForecasts(forecasts, findObservation)].flatMap((forecast) => {
    const observed = findObservation(forecast);
    return observed ? { ...forecast, observed } : [];
  });
}

/** The samples of `sources` on the station days that all of them cover. `samples` have one `leadDays`. */
export function selectSharedSamples(samples: readonly Sample[], sources: readonly string[]): Sample[] {
  const sourceSamples = samples.filter((sample) => sources.includes(sample.source));
  return [...groupBy(sourceSamples, getStationDayKey).values()]
    .filter((group) => group.length === sources.length)
    .flat();
}
