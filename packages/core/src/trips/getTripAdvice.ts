import { findMinBy } from '../collections';
import { getSkyCondition, type SkyCondition, type SummaryDay } from '../forecast';
import { getDistanceKm } from '../places';
import { getVariantIndex, type Sentence, type SentenceParameters } from '../sentences';
import { type CalendarDate, countDaysBetween, type EpochMs, getRomeDate } from '../time';
import type { TripSentenceKey } from './catalog';
import {
  findCandidateDay,
  getSunnyScore,
  isPassRideable,
  isWithinTripRange,
  MIN_SEPARATION_KM,
  MIN_SUNNY_SCORE,
  rankDestinations,
} from './destinations';
import { getDefaultTripDate, listTripDates } from './tripDates';
import type { Destination, TripSearch } from './types';

const SENTENCE_KEYS_BY_START_SKY: Partial<Record<SkyCondition, TripSentenceKey>> = {
  fog: 'fogAtStart',
  overcast: 'cloudAtStart',
  drizzle: 'rainAtStart',
  rain: 'rainAtStart',
  heavyRain: 'rainAtStart',
};

export interface SunnyTripAdvice {
  kind: 'sunny';
  headline: Sentence<TripSentenceKey>;
  destinations: Destination[];
  /** False when a candidate within range has no forecast. */
  isComplete: boolean;
}

export interface NoTripAdvice {
  kind: 'noTrip';
  headline: Sentence<TripSentenceKey>;
  suggestion: Sentence<TripSentenceKey>;
  betterDate: CalendarDate | null;
}

function findDestinations({ start, mode, candidates }: TripSearch, date: CalendarDate): Destination[] {
  const safeCandidates = candidates.filter((candidate) => mode === 'car' || isPassRideable(candidate, date));
  return rankDestinations(start, safeCandidates, date);
}

/** Read from a neighbouring candidate, because a summary of the start itself would not be shared by other users. */
function findStartDay({ start, candidates }: TripSearch, date: CalendarDate): SummaryDay | undefined {
  const nearest = findMinBy(candidates, ({ place }) => getDistanceKm(start, place));
  if (!nearest || getDistanceKm(start, nearest.place) >= MIN_SEPARATION_KM) return undefined;
  return findCandidateDay(nearest, date);
}

function getSunnyKey(search: TripSearch, date: CalendarDate): TripSentenceKey {
  if (search.mode === 'motorbike') return 'sunnyPass';
  const startDay = findStartDay(search, date);
  if (!startDay) return 'sunnyTown';
  if (getSunnyScore(startDay) >= MIN_SUNNY_SCORE) return 'sunAtStart';
  return SENTENCE_KEYS_BY_START_SKY[getSkyCondition(startDay.weatherCodeDom)] ?? 'sunnyTown';
}

function getNoTripKey({ start, mode, candidates }: TripSearch, date: CalendarDate): TripSentenceKey {
  if (mode === 'car') return 'noSunnyTown';
  return rankDestinations(start, candidates, date).length > 0 ? 'unsafePasses' : 'noSunnyPass';
}

/** The date with a destination that is nearest to `date`, the earlier one on a tie. */
function findBetterDate(search: TripSearch, date: CalendarDate, now: EpochMs): CalendarDate | null {
  const sunnyDates = listTripDates(now).filter(
    (otherDate) => otherDate >= getDefaultTripDate(now) && findDestinations(search, otherDate).length > 0,
  );
  return findMinBy(sunnyDates, (otherDate) => Math.abs(countDaysBetween(date, otherDate))) ?? null;
}

/** `null` when nothing sunny was found but forecasts are missing: unknown weather is not bad weather. */
export function getTripAdvice(
  search: TripSearch,
  date: CalendarDate,
  now: EpochMs,
): SunnyTripAdvice | NoTripAdvice | null {
  function createSentence(
    sentenceKey: TripSentenceKey,
    parameters: SentenceParameters = {},
  ): Sentence<TripSentenceKey> {
    return { sentenceKey, parameters, variantIndex: getVariantIndex(date, search.start.id) };
  }

  function createSuggestion(betterDate: CalendarDate | null): Sentence<TripSentenceKey> {
    if (betterDate === null) return createSentence('noBetterDay');
    const dayOffset = countDaysBetween(getRomeDate(now), betterDate);
    return dayOffset <= 1
      ? createSentence('betterDaySoon', { dayOffset })
      : createSentence('betterWeekday', { date: betterDate });
  }

  const destinations = findDestinations(search, date);
  const isComplete = search.candidates.every(
    (candidate) => findCandidateDay(candidate, date) || !isWithinTripRange(search.start, candidate.place),
  );
  if (destinations[0]) {
    const headline = createSentence(getSunnyKey(search, date), { placeName: destinations[0].place.name });
    return { kind: 'sunny', headline, destinations, isComplete };
  }
  if (!isComplete) return null;

  const betterDate = findBetterDate(search, date, now);
  return {
    kind: 'noTrip',
    headline: createSentence(getNoTripKey(search, date)),
    suggestion: createSuggestion(betterDate),
    betterDate,
  };
}
