import { getAdvice, renderAdviceSentence } from '../advice';
import {
  findHour,
  getSkyCondition,
  getUpcomingHours,
  type Hour,
  isCacheOld,
  isPrecipitationCode,
} from '../forecast';
import { formatTemperature, getWeekdayName } from '../locale';
import { type EpochMs, getRomeClockTime, getRomeDate, HOUR_MS, type IsoInstant } from '../time';
import type { WidgetEntry, WidgetHour, WidgetInput } from './types';

const NEXT_HOUR_COUNT = 4;
const CLOUDY_NIGHT_MIN_CLOUD_PCT = 50;
const CLEAR_CODE = 0;
const PARTLY_CLOUDY_CODE = 2;

/** A dry night always shows the moon, which only the clear and the partly cloudy icon have. */
function getIconCode({ weatherCode, isDay, cloudPct }: Hour): number {
  if (isDay || isPrecipitationCode(weatherCode)) return weatherCode;
  return cloudPct >= CLOUDY_NIGHT_MIN_CLOUD_PCT ? PARTLY_CLOUDY_CODE : CLEAR_CODE;
}

function toWidgetHour(hour: Hour, { locale }: WidgetInput): WidgetHour {
  return {
    label: getRomeClockTime(hour.time).slice(0, 2),
    temperature: formatTemperature(hour.tempC, locale.units),
    weatherCode: getIconCode(hour),
    isDay: hour.isDay,
  };
}

function describeHour(hour: Hour, { locale, strings }: WidgetInput): string {
  const sky = strings.sky[getSkyCondition(hour.weatherCode)];
  return `${getRomeClockTime(hour.time)}, ${sky}, ${formatTemperature(hour.tempC, locale.units)}`;
}

function formatUpdateLabel(fetchedAt: IsoInstant, isOld: boolean, { locale, strings }: WidgetInput): string {
  const clockTime = getRomeClockTime(fetchedAt);
  if (!isOld) return `${strings.updated} ${clockTime}`;
  return `${strings.old} · ${getWeekdayName(getRomeDate(fetchedAt), locale.language, 'short')} ${clockTime}`;
}

/** `null` unless the forecast covers the hour at `time`, the next hours and the advice. */
export function buildForecastEntry(input: WidgetInput, time: EpochMs): WidgetEntry | null {
  const { place, forecast, alerts, locale } = input;
  if (!place || !forecast) return null;

  const currentHour = findHour(forecast.hours, time);
  const nextHours = getUpcomingHours(forecast.hours, time + HOUR_MS).slice(0, NEXT_HOUR_COUNT);
  // Without `imminentRain` the sentence has no minute count, so it stays true for the whole hour.
  const advice = getAdvice({ placeId: place.id, forecast, alerts, now: time });
  if (!currentHour || nextHours.length < NEXT_HOUR_COUNT || !advice) return null;

  const sentence = renderAdviceSentence(advice, locale);
  const isOld = isCacheOld(forecast.fetchedAt, Math.max(time, input.now));
  const updateLabel = formatUpdateLabel(forecast.fetchedAt, isOld, input);
  const hourDescriptions = [currentHour, ...nextHours].map((hour) => describeHour(hour, input));
  return {
    time,
    sentence,
    portrait: {
      clothingLevel: advice.clothingLevel,
      expression: advice.expression,
      hasUmbrella: advice.umbrella,
    },
    weather: {
      placeName: place.name,
      updateLabel,
      isOld,
      currentHour: toWidgetHour(currentHour, input),
      nextHours: nextHours.map((hour) => toWidgetHour(hour, input)),
    },
    accessibilityLabel: `${place.name}. ${sentence} ${[...hourDescriptions, updateLabel].join('. ')}`,
  };
}
