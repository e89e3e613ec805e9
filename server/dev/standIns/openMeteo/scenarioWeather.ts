import type { Hour } from '@copriti/core/forecast';
import type { ForecastPoint } from '@copriti/core/places';
import { type ForecastScenario, getScenarioDay } from './forecastScenario';
import { getPlaceVariation, NO_VARIATION } from './placeVariation';

const COLDEST_HOUR = 5;
const WARMEST_HOUR = 14;

/** The values that the blend should arrive at for one hour. */
export interface ScenarioWeather extends Omit<Hour, 'time' | 'snowfallCm' | 'isDay'> {
  spread: number;
}

/** 0 at the coldest hour of the day and 1 at the warmest. */
function getDiurnalFraction(hourOfDay: number): number {
  const warmingHourCount = WARMEST_HOUR - COLDEST_HOUR;
  const hoursSinceColdest = (hourOfDay - COLDEST_HOUR + 24) % 24;
  const phase =
    hoursSinceColdest <= warmingHourCount
      ? hoursSinceColdest / warmingHourCount
      : (24 - hoursSinceColdest) / (24 - warmingHourCount);
  return (1 - Math.cos(Math.PI * phase)) / 2;
}

export function getScenarioWeather(
  scenario: ForecastScenario,
  point: ForecastPoint,
  dayIndex: number,
  hourOfDay: number,
): ScenarioWeather {
  const variation = scenario.variesByPlace ? getPlaceVariation(point) : NO_VARIATION;
  const shiftedDayIndex =
    variation.dayOffset === 0 ? dayIndex : (dayIndex + variation.dayOffset) % scenario.days.length;
  const day = getScenarioDay(scenario, shiftedDayIndex);
  const period = day.periods.findLast(({ from, to }) => hourOfDay >= from && hourOfDay < to);

  const diurnalFraction = getDiurnalFraction(hourOfDay);
  const tempC = day.minC + (day.maxC - day.minC) * diurnalFraction + variation.tempOffsetC;
  const windKmh = (period?.windKmh ?? day.windKmh * (0.6 + 0.4 * diurnalFraction)) * variation.windFactor;
  const precipMm = period?.precipMm ?? 0;
  const isWet = precipMm > 0;
  const cloudPct = period?.cloudPct ?? (isWet ? 100 : day.cloudPct + variation.cloudOffsetPct);
  return {
    tempC,
    feelsC: tempC - windKmh / 8,
    precipMm,
    precipProb: period?.precipProb ?? (isWet ? 80 : 0),
    cloudPct: Math.min(Math.max(cloudPct, 0), 100),
    windKmh,
    gustKmh: period?.gustKmh ?? windKmh * 1.9,
    windDirDeg: day.windDirDeg,
    weatherCode: period?.weatherCode ?? (isWet ? 61 : 1),
    snowDepthM: scenario.snowDepthM === null ? null : scenario.snowDepthM * variation.snowDepthFactor,
    spread: day.spread,
  };
}
