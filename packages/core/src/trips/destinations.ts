import { isSnowCode, type SummaryDay } from '../forecast';
import { type Coordinates, getDistanceKm } from '../places';
import type { CalendarDate } from '../time';
import type { Destination, TripCandidate } from './types';

const AVERAGE_SPEED_KMH = 60;
const MAX_DRIVING_MINUTES = 120;
const MINUTES_PER_HOUR = 60;
export const MAX_TRIP_DISTANCE_KM = (AVERAGE_SPEED_KMH * MAX_DRIVING_MINUTES) / MINUTES_PER_HOUR;
/** Between the start and a destination, and between two destinations. */
export const MIN_SEPARATION_KM = 15;
export const MIN_SUNNY_SCORE = 50;
const MAX_DESTINATION_COUNT = 10;
const PASS_MIN_DAYTIME_C = 3;

function getDrivingMinutes(start: Coordinates, destination: Coordinates): number {
  return Math.floor((getDistanceKm(start, destination) / AVERAGE_SPEED_KMH) * MINUTES_PER_HOUR);
}

export function getSunnyScore(day: SummaryDay): number {
  return 100 - day.daytimeCloudPct - 2 * day.precipProbMax;
}

function areSeparated(first: Coordinates, second: Coordinates): boolean {
  return getDistanceKm(first, second) >= MIN_SEPARATION_KM;
}

export function isWithinTripRange(start: Coordinates, place: Coordinates): boolean {
  return areSeparated(start, place) && getDrivingMinutes(start, place) < MAX_DRIVING_MINUTES;
}

export function findCandidateDay({ days }: TripCandidate, date: CalendarDate): SummaryDay | undefined {
  return days.find((day) => day.date === date);
}

/** A summary has no snow depth, so the previous day's snowfall, or not knowing it, stands for snow on the road. */
function hasSnow(day: SummaryDay): boolean {
  return day.snowfallSumCm > 0 || isSnowCode(day.weatherCodeDom) || day.previousDaySnowfallCm !== 0;
}

export function isPassRideable(pass: TripCandidate, date: CalendarDate): boolean {
  const day = findCandidateDay(pass, date);
  return day !== undefined && day.daytimeMinC >= PASS_MIN_DAYTIME_C && !hasSnow(day);
}

/** The sunny candidates within range, by descending score and then by driving time. */
export function rankDestinations(
  start: Coordinates,
  candidates: readonly TripCandidate[],
  date: CalendarDate,
): Destination[] {
  const ranking = candidates
    .flatMap((candidate) => {
      const { place } = candidate;
      const day = findCandidateDay(candidate, date);
      if (!day || !isWithinTripRange(start, place)) return [];
      return { place, day, score: getSunnyScore(day), drivingMinutes: getDrivingMinutes(start, place) };
    })
    .filter(({ score }) => score >= MIN_SUNNY_SCORE)
    .sort((first, second) => second.score - first.score || first.drivingMinutes - second.drivingMinutes);

  const destinations: Destination[] = [];
  for (const destination of ranking) {
    if (destinations.length === MAX_DESTINATION_COUNT) break;
    if (destinations.every(({ place }) => areSeparated(place, destination.place)))
      destinations.push(destination);
  }
  return destinations;
}
