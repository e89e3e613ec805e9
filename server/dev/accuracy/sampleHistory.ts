// Invented values that fill the accuracy page in development. They say nothing about any model's skill.
import { hash } from 'node:crypto';
import type { Reliability } from '@copriti/core/forecast';
import { addDays, type CalendarDate, DAY_MS, getRomeInstant, listDates } from '@copriti/core/time';
import { type Station, STATIONS } from '../../src/accuracy/stations';
import {
  BLEND_SOURCE,
  type DayForecast,
  type DayObservation,
  type DayWeather,
  LEAD_DAYS,
  type LeadDays,
} from '../../src/accuracy/types';

/** The 30 days of the page, and the 4 before them that the baseline repeats. */
const HISTORY_DAY_COUNT = 34;
const EXCLUDED_DAY_SHARE = 0.03;
const SHORT_RANGE_MODEL = 'italia_meteo_arpae_icon_2i';
const SHORT_RANGE_MAX_LEAD_DAYS = 2;

/** Uniform in [0, 1), and the same for the same `seeds`. */
function getRandomFraction(...seeds: (string | number)[]): number {
  return hash('sha1', seeds.join(), 'buffer').readUInt32BE() / 2 ** 32;
}

function getSampleWeather({ id, lat }: Station, date: CalendarDate): DayWeather {
  // Fronts cross the country from north to south about every 8 days.
  const frontStrength = Math.sin((0.8 * Date.parse(date)) / DAY_MS + 0.3 * lat);
  const minC = Math.round(42 - 0.8 * lat + frontStrength + 4 * getRandomFraction(id, date, 'min'));
  return {
    minC,
    maxC: Math.round(minC + 7 - 3 * frontStrength + 2 * getRandomFraction(id, date, 'max')),
    isWet: getRandomFraction(id, date, 'wet') < 0.8 * frontStrength,
  };
}

function getSampleReliability(uncertainty: number): Reliability {
  if (uncertainty < 1.45) return 'high';
  return uncertainty < 1.9 ? 'medium' : 'low';
}

function listSampleForecasts(
  station: Station,
  date: CalendarDate,
  leadDays: LeadDays,
  models: readonly string[],
): DayForecast[] {
  const observed = getSampleWeather(station, date);
  const uncertainty = 0.5 + 0.2 * leadDays + getRandomFraction(station.id, date, leadDays);
  const issuedAt = new Date(getRomeInstant(addDays(date, -leadDays), '07:00'));

  return [BLEND_SOURCE, ...models]
    .filter((source) => source !== SHORT_RANGE_MODEL || leadDays <= SHORT_RANGE_MAX_LEAD_DAYS)
    .map((source) => {
      const isBlend = source === BLEND_SOURCE;
      const errorScale = uncertainty * (isBlend ? 1 : 1 + 0.5 * getRandomFraction(source));
      const getNoise = (variable: string): number =>
        getRandomFraction(station.id, date, leadDays, source, variable);
      return {
        stationId: station.id,
        date,
        leadDays,
        source,
        issuedAt,
        minC: observed.minC + 4.6 * errorScale * (getNoise('min') - 0.5),
        maxC: observed.maxC + 4 * errorScale * (getNoise('max') - 0.5),
        isWet: getNoise('wet') < 0.1 * errorScale ? !observed.isWet : observed.isWet,
        reliability: isBlend ? getSampleReliability(uncertainty) : null,
      };
    });
}

export function buildSampleHistory(
  today: CalendarDate,
  models: readonly string[],
): { forecasts: DayForecast[]; observations: DayObservation[] } {
  const stationDays = listDates(addDays(today, -HISTORY_DAY_COUNT), addDays(today, -1)).flatMap((date) =>
    STATIONS.map((station) => ({ station, date })),
  );
  return {
    forecasts: stationDays.flatMap(({ station, date }) =>
      LEAD_DAYS.flatMap((leadDays) => listSampleForecasts(station, date, leadDays, models)),
    ),
    observations: stationDays.map(({ station, date }) => ({
      stationId: station.id,
      date,
      weather:
        getRandomFraction(station.id, date) < EXCLUDED_DAY_SHARE ? null : getSampleWeather(station, date),
    })),
  };
}
