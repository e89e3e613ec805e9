import {
  countDaysBetween,
  type EpochMs,
  floorInstant,
  getRomeDate,
  getRomeHour,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@copriti/core/time';
import { Router } from 'express';
import { z } from 'zod';
import { type Station, STATIONS } from '../../src/accuracy/stations';
import { accuracyScenarioSchema } from '../accuracy/accuracyScenario';
import { forecastScenarioSchema } from './openMeteo/forecastScenario';
import { getScenarioWeather } from './openMeteo/scenarioWeather';
import type { StandIn, StandInContext } from './standIn';

// Reports are issued at :20 and :50.
const REPORT_INTERVAL_MS = 30 * MINUTE_MS;
const REPORT_OFFSET_MS = 20 * MINUTE_MS;

// Upstream rejects an unknown parameter.
const querySchema = z.strictObject({
  ids: z.string(),
  format: z.literal('json'),
  date: z.iso.datetime({ precision: 0 }),
  hours: z.coerce.number(),
});

/** Newest first. */
function listReportTimes(start: EpochMs, end: EpochMs): EpochMs[] {
  const times: EpochMs[] = [];
  const newestTime = floorInstant(end - REPORT_OFFSET_MS, REPORT_INTERVAL_MS) + REPORT_OFFSET_MS;
  for (let time = newestTime; time >= start; time -= REPORT_INTERVAL_MS) times.push(time);
  return times;
}

/** aviationweather.gov. Each station observes the weather of the scenario's `forecast` section. */
export function createMetarStandIn({ scenario, clock }: StandInContext): StandIn {
  const forecastScenario = forecastScenarioSchema.parse(scenario.forecast);
  const { stationCount, observedOffsetC, missingHours } = accuracyScenarioSchema.parse(scenario.accuracy);

  function buildReport(station: Station, time: EpochMs): object {
    const dayIndex = countDaysBetween(scenario.date, getRomeDate(time));
    const { tempC, precipMm } = getScenarioWeather(forecastScenario, station, dayIndex, getRomeHour(time));
    return {
      icaoId: station.id,
      obsTime: time / SECOND_MS,
      temp: Math.round(tempC + observedOffsetC),
      ...(precipMm > 0 && { wxString: '-RA BR' }),
    };
  }

  return {
    getEnvironment: (baseUrl) => ({
      METAR_URL: `${baseUrl}/api/data/metar`,
      ACCURACY_STATION_COUNT: String(stationCount),
    }),
    router: Router().get('/api/data/metar', (request, response) => {
      const { ids, date, hours } = querySchema.parse(request.query);
      const end = Date.parse(date);
      const stations = STATIONS.filter(({ id }) => ids.split(',').includes(id));
      const reports = listReportTimes(end - hours * HOUR_MS, Math.min(end, clock.getTime()))
        .filter((time) => !missingHours.includes(getRomeHour(time)))
        .flatMap((time) => stations.map((station) => buildReport(station, time)));
      if (reports.length === 0) response.sendStatus(204);
      else response.json(reports);
    }),
  };
}
