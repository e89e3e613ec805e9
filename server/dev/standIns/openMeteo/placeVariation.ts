import type { ForecastPoint } from '@copriti/core/places';

const BOLOGNA: ForecastPoint = { lat: 44.5, lon: 11.34, elevationM: 54 };
const LAPSE_RATE_C_PER_M = 0.0065;
const SNOW_LINE_M = 1100;

interface PlaceVariation {
  /** How many days ahead of Bologna the place is in the scenario's week. */
  dayOffset: number;
  tempOffsetC: number;
  cloudOffsetPct: number;
  windFactor: number;
  snowDepthFactor: number;
}

export const NO_VARIATION: PlaceVariation = {
  dayOffset: 0,
  tempOffsetC: 0,
  cloudOffsetPct: 0,
  windFactor: 1,
  snowDepthFactor: 1,
};

export function getPlaceVariation({ lat, lon, elevationM }: ForecastPoint): PlaceVariation {
  const degreesSouth = BOLOGNA.lat - lat;
  const degreesEast = lon - BOLOGNA.lon;
  const heightM = elevationM - BOLOGNA.elevationM;
  return {
    dayOffset: Math.max(0, Math.round(degreesSouth / 1.6 + degreesEast / 8)),
    tempOffsetC: 0.9 * degreesSouth - LAPSE_RATE_C_PER_M * heightM,
    cloudOffsetPct: 12 * (Math.sin(4 * degreesSouth) + Math.sin(3 * degreesEast)),
    windFactor: 1 + heightM / 3000,
    snowDepthFactor: Math.max(0, (elevationM - SNOW_LINE_M) / (2000 - SNOW_LINE_M)),
  };
}
