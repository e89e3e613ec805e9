import { type AdviceInput, getAdvice, renderAdviceSentence } from '../advice';
import type { Locale } from '../locale';
import type { PushText } from '../notifications';
import type { Place } from '../places';
import { createSentenceRenderer } from '../sentences';
import { MORNING_TIP_CATALOG } from './catalog';

interface MorningTipInput extends Pick<AdviceInput, 'forecast' | 'now' | 'alerts'> {
  place: Pick<Place, 'id' | 'name'>;
}

/** Today's two cards as the title and its sentence as the body. `null` when Today has no advice either. */
export function renderMorningTip(
  { place, forecast, now, alerts }: MorningTipInput,
  locale: Locale,
): PushText | null {
  const advice = getAdvice({ placeId: place.id, forecast, now, alerts });
  if (!advice) return null;

  const renderKey = createSentenceRenderer(MORNING_TIP_CATALOG, locale);
  const garments = [renderKey(`clothing${advice.clothingLevel}`)];
  if (advice.needsWindproof) garments.push(renderKey('windproof'));

  return {
    title: renderKey(advice.umbrella ? 'titleWithUmbrella' : 'titleWithoutUmbrella', {
      town: place.name,
      dayOffset: advice.isForTomorrow ? 1 : 0,
      clothing: garments.join(', '),
    }),
    body: renderAdviceSentence(advice, locale),
  };
}
