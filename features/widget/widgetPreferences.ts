import type { Locale } from '@copriti/core/locale';
import type { Place } from '@copriti/core/places';
import type { WidgetInput } from '@copriti/core/widget';
import { STRINGS } from '@/locales/createI18n';
import { getPlaceLabel } from '../places/userPlaces';

/** The part of the widget's input that follows from the user's choices. It needs no React context. */
export function getWidgetPreferences(
  place: Place | undefined,
  locale: Locale,
): Pick<WidgetInput, 'place' | 'locale' | 'strings'> {
  const { widget, common } = STRINGS[locale.language];
  return {
    place: place && { id: place.id, name: getPlaceLabel(place) },
    locale,
    strings: { ...widget.entry, sky: common.sky },
  };
}
