import { findDay } from '../forecast';
import type { Locale } from '../locale';
import { createSentenceRenderer, getVariantIndex } from '../sentences';
import { addDays, getRomeDate } from '../time';
import { ACTIVITIES } from './activities';
import { ACTIVITY_CATALOG } from './catalog';
import type { ActivityConditions, PlanResult } from './types';

/** The grandmother's answer: encouragement for a good verdict, otherwise the reason and what to do instead. */
export function renderPlanSentence(
  { activityKey, bestDay, reason, nextDate }: PlanResult,
  { forecast, now }: ActivityConditions,
  locale: Locale,
): string {
  const variantIndex = getVariantIndex(bestDay.date, activityKey);
  const renderKey = createSentenceRenderer(ACTIVITY_CATALOG, locale, variantIndex);

  function renderAlternative(): string {
    if (bestDay.bestHours) return renderKey('shortWindow', { end: bestDay.bestHours.end });
    if (nextDate === addDays(getRomeDate(now), 1)) return renderKey('nextTomorrow');
    if (nextDate) return renderKey('nextWeekday', { nextDate });
    return renderKey(reason === 'noSnow' ? 'higherPlace' : 'noNextDay');
  }

  if (!reason) {
    const day = findDay(forecast, bestDay.date);
    return renderKey(activityKey, day && { sunset: day.sunset });
  }
  const { minTemp, maxTemp } = ACTIVITIES[activityKey];
  return `${renderKey(reason, { minTemp, maxTemp })} ${renderAlternative()}`;
}
