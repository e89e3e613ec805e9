import { type Advice, type AdviceInput, getAdvice } from '@copriti/core/advice';
import { type Day, findDay, findHour, getUpcomingHours, type Hour } from '@copriti/core/forecast';
import { getRomeDate } from '@copriti/core/time';
import { applyRadarSky } from '../nowcast/radarSky';
import { getRadarConditions, type RainOutlook } from '../nowcast/rainOutlook';

interface TodayWeather {
  conditions: AdviceInput;
  advice: Advice;
  day: Day;
  currentHour: Hour;
  /** From `currentHour` on. */
  hours: Hour[];
}

/** Combines the forecast, the alerts and the radar. `null` when the forecast does not cover today. */
export function buildTodayWeather(input: AdviceInput, rainOutlook: RainOutlook | null): TodayWeather | null {
  const { forecast, now } = input;
  const conditions = { ...input, ...getRadarConditions(rainOutlook, now) };
  const advice = getAdvice(conditions);
  const day = findDay(forecast, getRomeDate(now));
  const hours = getUpcomingHours(forecast.hours, now).map((hour) => applyRadarSky(hour, rainOutlook, now));
  const currentHour = findHour(hours, now);
  return advice && day && currentHour ? { conditions, advice, day, currentHour, hours } : null;
}
