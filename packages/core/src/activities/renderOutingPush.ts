import type { Locale } from '../locale';
import { getOuting, renderOutingSentence } from '../mountain';
import type { OutingInput } from '../mountain/types';
import type { PushText, SubscribedPlace } from '../notifications';
import { isTown } from '../places';
import { renderSentence, type SentenceParameters } from '../sentences';
import { ACTIVITY_CATALOG, type ActivitySentenceKey } from './catalog';
import { evaluatePlan } from './evaluatePlan';
import { renderPlanSentence } from './renderPlanSentence';
import type { ActivityVerdict } from './types';

interface OutingPushInput extends Omit<OutingInput, 'placeId'> {
  place: Pick<SubscribedPlace, 'id' | 'kind' | 'name'>;
}

interface OutingAnswer {
  verdict: ActivityVerdict;
  body: string;
}

function renderKey(sentenceKey: ActivitySentenceKey, parameters: SentenceParameters, locale: Locale): string {
  return renderSentence(ACTIVITY_CATALOG, { sentenceKey, parameters, variantIndex: 0 }, locale);
}

function getDayTripAnswer(input: OutingPushInput, locale: Locale): OutingAnswer | null {
  const result = evaluatePlan('dayTrip', { fromDate: input.date, toDate: input.date }, input);
  if (!result) return null;

  const { verdict, bestHours } = result.bestDay;
  const sentences = [renderPlanSentence(result, input, locale)];
  if (verdict === 'good' && bestHours) {
    sentences.push(renderKey('outingHours', { start: bestHours.start, end: bestHours.end }, locale));
  }
  if (verdict !== 'no' && !input.areAlertsChecked) sentences.push(renderKey('uncheckedAlerts', {}, locale));
  return { verdict, body: sentences.join(' ') };
}

function getMountainAnswer(input: OutingPushInput, locale: Locale): OutingAnswer | null {
  const outing = getOuting({ ...input, placeId: input.place.id });
  if (!outing || outing.verdict === 'unknown') return null;
  return { verdict: outing.verdict, body: renderOutingSentence(outing, locale) };
}

/** The verdict for `input.date`, a Saturday. `null` when the forecast supports none. */
export function renderOutingPush(input: OutingPushInput, locale: Locale): PushText | null {
  const answer = isTown(input.place) ? getDayTripAnswer(input, locale) : getMountainAnswer(input, locale);
  if (!answer) return null;
  return {
    title: renderKey(`${answer.verdict}OutingTitle`, { placeName: input.place.name }, locale),
    body: answer.body,
  };
}
