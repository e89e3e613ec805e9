import { groupBy } from '@copriti/core/collections';
import { addDays, type CalendarDate } from '@copriti/core/time';
import type { AccuracyRepository } from '../accuracyRepository';
import { STATIONS } from '../stations';
import { BASELINE_DAY_OFFSET, BASELINE_SOURCE, BLEND_SOURCE, type DayForecast, LEAD_DAYS } from '../types';
import { type AccuracyReport, RELIABILITY_LEVELS } from './reportSchema';
import {
  createObservationLookup,
  listSamples,
  type ObservationLookup,
  type Sample,
  selectSharedSamples,
} from './samples';
import { compareSources, scoreSource } from './scores';

const REPORT_DAY_COUNT = 30;

function scoreDays(samples: readonly Sample[]): AccuracyReport['days'] {
  const sharedSamples = selectSharedSamples(samples, [BLEND_SOURCE, BASELINE_SOURCE]);
  return [...groupBy(sharedSamples, (sample) => sample.date)]
    .flatMap(([date, daySamples]) => {
      const blend = scoreSource(daySamples, BLEND_SOURCE);
      const baseline = scoreSource(daySamples, BASELINE_SOURCE);
      return blend && baseline ? { date, blend, baseline } : [];
    })
    .sort((left, right) => left.date.localeCompare(right.date));
}

function countStationDays(
  forecasts: readonly DayForecast[],
  findObservation: ObservationLookup,
): AccuracyReport['stations'] {
  const forecastsByStationId = groupBy(forecasts, (forecast) => forecast.stationId);
  return STATIONS.filter(({ id }) => forecastsByStationId.has(id)).map(({ id, name }) => {
    const dates = new Set(forecastsByStationId.get(id)?.map((forecast) => forecast.date));
    const observations = [...dates].map((date) => findObservation({ stationId: id, date }));
    return {
      id,
      name,
      observedDayCount: observations.filter(Boolean).length,
      excludedDayCount: observations.filter((weather) => weather === null).length,
      pendingDayCount: observations.filter((weather) => weather === undefined).length,
    };
  });
}

/** Scores the days before `today`. */
export async function loadReport(
  repository: Pick<AccuracyRepository, 'listForecasts' | 'listObservations'>,
  today: CalendarDate,
): Promise<AccuracyReport> {
  const fromDate = addDays(today, -REPORT_DAY_COUNT);
  const toDate = addDays(today, -1);
  const firstBaselineDate = addDays(fromDate, BASELINE_DAY_OFFSET - Math.max(...LEAD_DAYS));
  const forecasts = await repository.listForecasts(fromDate, toDate);
  const findObservation = createObservationLookup(
    await repository.listObservations(firstBaselineDate, toDate),
  );

  const samples = listSamples(forecasts, findObservation);
  const samplesByLeadDays = groupBy(samples, (sample) => sample.leadDays);
  const samplesByReliability = groupBy(samples, (sample) => sample.reliability);
  const nextDaySamples = samplesByLeadDays.get(1) ?? [];
  const sources = [
    ...new Set([BLEND_SOURCE, ...forecasts.map(({ source }) => source).sort(), BASELINE_SOURCE]),
  ];

  return {
    fromDate,
    toDate,
    summary: scoreSource(nextDaySamples, BLEND_SOURCE),
    days: scoreDays(nextDaySamples),
    comparisons: LEAD_DAYS.map((leadDays) => ({
      leadDays,
      ...compareSources(samplesByLeadDays.get(leadDays) ?? [], sources),
    })),
    reliabilities: RELIABILITY_LEVELS.map((reliability) => ({
      reliability,
      score: scoreSource(samplesByReliability.get(reliability) ?? [], BLEND_SOURCE),
    })),
    stations: countStationDays(forecasts, findObservation),
  };
}
