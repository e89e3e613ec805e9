import { findDay } from '../forecast';
import type { Locale } from '../locale';
import { createSentenceRenderer, getVariantIndex } from '../sentences';
import { addDays, getRomeDate, type IsoInstant } from '../time';
import { ACTIVITIES } from './activities';
import { ACTIVITY_CATALOG } from './catalog';
import type { ActivityConditions, ActivityDay, PlanResult } from './types';

function hasWeatherFailureBefore({ scoredHours }: ActivityDay, time: IsoInstant): boolean {
  return scoredHours.some(
    ({ hour, failures }) => hour.time < time && failures.some((failure) => failure !== 'past'),
  );
}

/** The grandmother's answer: encouragement for a good verdict, otherwise the reason and what to do instead. */
export function renderPlanSentence(
  { activityKey, bestDay, reason, nextDate }: PlanResult,
  { forecast, now }: ActivityConditions,
  locale: Locale,
): string {
  const variantIndex = getVariantIndex(bestDay.date, activityKey);
  const renderKey = createSentenceRenderer(ACTIVITY_CATALOG, locale, variantIndex);

  function renderAlternative(): string {
    if (bestDay.bestHours) {
      const { start, end } = bestDay.bestHours;
      return renderKey(hasWeatherFailureBefore(bestDay, start) ? 'laterWindow' : 'shortWindow', {
        start,
        end,
      });
    }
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
