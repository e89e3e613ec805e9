import type { Locale } from '../locale';
import { getOuting, type OutingInput, renderOutingSentence } from '../mountain';
import type { PushText, SubscribedPlace } from '../notifications';
import { isTown } from '../places';
import { createSentenceRenderer } from '../sentences';
import { ACTIVITY_CATALOG } from './catalog';
import { evaluatePlan } from './evaluatePlan';
import { renderPlanSentence } from './renderPlanSentence';
import type { ActivityVerdict } from './types';

interface OutingPushInput extends Omit<OutingInput, 'placeId'> {
  place: Pick<SubscribedPlace, 'id' | 'kind' | 'name'>;
}

interface RenderedVerdict {
  verdict: ActivityVerdict;
  body: string;
}

function renderDayTripVerdict(input: OutingPushInput, locale: Locale): RenderedVerdict | null {
  const result = evaluatePlan('dayTrip', { fromDate: input.date, toDate: input.date }, input);
  if (!result) return null;

  const { verdict, bestHours } = result.bestDay;
  const renderKey = createSentenceRenderer(ACTIVITY_CATALOG, locale);
  const sentences = [renderPlanSentence(result, input, locale)];
  if (verdict === 'good' && bestHours) {
    sentences.push(renderKey('outingHours', { start: bestHours.start, end: bestHours.end }));
  }
  if (verdict !== 'no' && !input.areAlertsChecked) sentences.push(renderKey('uncheckedAlerts'));
  return { verdict, body: sentences.join(' ') };
}

function renderMountainVerdict(input: OutingPushInput, locale: Locale): RenderedVerdict | null {
  const outing = getOuting({ ...input, placeId: input.place.id });
  if (!outing || outing.verdict === 'unknown') return null;
  return { verdict: outing.verdict, body: renderOutingSentence(outing, locale) };
}

/** The verdict for `input.date`, a Saturday. `null` when the forecast supports none. */
export function renderOutingPush(input: OutingPushInput, locale: Locale): PushText | null {
  const rendered = isTown(input.place)
    ? renderDayTripVerdict(input, locale)
    : renderMountainVerdict(input, locale);
  if (!rendered) return null;

  const renderKey = createSentenceRenderer(ACTIVITY_CATALOG, locale);
  return {
    title: renderKey(`${rendered.verdict}OutingTitle`, { placeName: input.place.name }),
    body: rendered.body,
  };
}
