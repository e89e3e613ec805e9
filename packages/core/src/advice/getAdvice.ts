import { getHoursOfDate } from '../forecast';
import { getVariantIndex } from '../sentences';
import { countDaysBetween, getRomeDate } from '../time';
import { getClothing } from './clothing';
import { findDryWindow } from './dryWindow';
import { type DayPeriod, getDayPeriod } from './situations/dayPeriod';
import { selectSituation } from './situations/selectSituation';
import type { Situation } from './situations/types';
import type { Advice, AdviceInput, Expression } from './types';
import { findUmbrellaPeriod } from './umbrellaPeriod';
import { getAdviceDate, getAdviceHours } from './wakingHours';

function getExpression(situation: Situation, dayPeriod: DayPeriod): Expression {
  if (situation.isWarning) return 'worried';
  return dayPeriod === 'night' ? 'asleep' : 'happy';
}

/** `null` when `input.forecast` does not cover the remaining waking hours. */
export function getAdvice(input: AdviceInput): Advice | null {
  const { placeId, forecast, now, imminentRain } = input;
  const hours = getAdviceHours(forecast.hours, now);
  if (!hours) return null;

  const date = getAdviceDate(now);
  const dayOffset = countDaysBetween(getRomeDate(now), date);
  const dayPeriod = getDayPeriod(forecast.hours, now);
  const clothing = getClothing(hours);
  const umbrellaPeriod = findUmbrellaPeriod(hours);
  const situation = selectSituation({ ...input, ...clothing, hours, dayPeriod });

  return {
    placeId,
    date,
    isForTomorrow: dayOffset > 0,
    umbrella: Boolean(umbrellaPeriod ?? imminentRain),
    umbrellaPeriod,
    dryWindow: findDryWindow(getHoursOfDate(forecast.hours, date), hours, input),
    ...clothing,
    alert: situation.alert ?? null,
    expression: getExpression(situation, dayPeriod),
    sentenceKey: situation.sentenceKey,
    parameters: { dayOffset, ...situation.parameters },
    variantIndex: getVariantIndex(date, placeId),
  };
}
