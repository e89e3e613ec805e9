import { type Advice, type AdviceInput, getAdvice } from '../advice';
import type { ClockTime } from '../time';
import { getTestTime } from './forecastFactory';
import { createForecastFromSpans, type HourSpan } from './hourSpans';

export function createAdvice(
  clockTime: ClockTime,
  spans: HourSpan[] = [],
  overrides: Partial<AdviceInput> = {},
): Advice {
  const forecast = createForecastFromSpans(spans);
  const advice = getAdvice({ placeId: '037006', forecast, now: getTestTime(clockTime), ...overrides });
  if (!advice) throw new Error(`forecast does not cover clockTime ${clockTime}`);
  return advice;
}
