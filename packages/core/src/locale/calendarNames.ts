import { getCyclicItem } from '../collections';
import { type CalendarDate, getWeekdayIndex } from '../time';
import type { Language } from './types';

type NameLength = 'long' | 'short';

const WEEKDAY_NAMES: Record<NameLength, Record<Language, string[]>> = {
  long: {
    it: ['domenica', 'lunedì', 'martedì', 'mercoledì', 'giovedì', 'venerdì', 'sabato'],
    en: ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'],
    de: ['Sonntag', 'Montag', 'Dienstag', 'Mittwoch', 'Donnerstag', 'Freitag', 'Samstag'],
    fr: ['dimanche', 'lundi', 'mardi', 'mercredi', 'jeudi', 'vendredi', 'samedi'],
    es: ['domingo', 'lunes', 'martes', 'miércoles', 'jueves', 'viernes', 'sábado'],
  },
  short: {
    it: ['dom', 'lun', 'mar', 'mer', 'gio', 'ven', 'sab'],
    en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
    de: ['So', 'Mo', 'Di', 'Mi', 'Do', 'Fr', 'Sa'],
    fr: ['dim', 'lun', 'mar', 'mer', 'jeu', 'ven', 'sam'],
    es: ['dom', 'lun', 'mar', 'mié', 'jue', 'vie', 'sáb'],
  },
};

/** Space-separated, from January. */
const MONTH_NAMES: Record<Language, string> = {
  it: 'gennaio febbraio marzo aprile maggio giugno luglio agosto settembre ottobre novembre dicembre',
  en: 'January February March April May June July August September October November December',
  de: 'Januar Februar März April Mai Juni Juli August September Oktober November Dezember',
  fr: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  es: 'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
};

/** In the letter case that `language` uses inside a sentence. */
export function getWeekdayName(date: CalendarDate, language: Language, length: NameLength): string {
  return getCyclicItem(WEEKDAY_NAMES[length][language], getWeekdayIndex(date));
}

/** In the letter case that `language` uses inside a sentence. */
export function getMonthName(date: CalendarDate, language: Language): string {
  return getCyclicItem(MONTH_NAMES[language].split(' '), new Date(date).getUTCMonth());
}
