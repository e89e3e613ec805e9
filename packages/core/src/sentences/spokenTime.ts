import type { Language } from '../locale';
import { getRomeClockTime, getRomeHour, type Instant } from '../time';
import { spellNumber } from './numberWords';

export type TimePreposition = 'at' | 'from' | 'until' | 'before' | 'around';

interface TimeGrammar {
  prepositions: Record<TimePreposition, string>;
  /** By hour of the day: the hours whose name is not derived from a number word. */
  irregularHours: Record<number, string>;
  formatHour(numberWord: string): string;
  formatClockTime?(digits: string, hourOfDay: number): string;
  /** Suffixes for the hours that a 12-hour clock leaves ambiguous. 08:00 to 17:00 take none. */
  dayPeriods: { night: string; morning: string; evening: string; lateEvening: string };
  /** Replacements that merge a preposition with the word after it. */
  contractions?: [RegExp, string][];
}

const GRAMMARS: Record<Language, TimeGrammar> = {
  it: {
    prepositions: { at: 'a', from: 'da', until: 'fino a', before: 'prima di', around: 'verso' },
    irregularHours: { 0: 'mezzanotte', 1: 'l’una', 12: 'mezzogiorno', 13: 'l’una' },
    formatHour: (numberWord) => `le ${numberWord}`,
    formatClockTime: (digits, hourOfDay) => (hourOfDay === 1 ? `l’${digits}` : `le ${digits}`),
    dayPeriods: { night: 'di notte', morning: 'di mattina', evening: 'di sera', lateEvening: 'di sera' },
    contractions: [
      [/a l/, 'all'],
      [/di l/, 'dell'],
    ],
  },
  en: {
    prepositions: { at: 'at', from: 'from', until: 'until', before: 'before', around: 'around' },
    irregularHours: { 0: 'midnight', 12: 'noon' },
    formatHour: (numberWord) => numberWord,
    dayPeriods: {
      night: 'in the morning',
      morning: 'in the morning',
      evening: 'in the evening',
      lateEvening: 'at night',
    },
  },
  de: {
    prepositions: { at: 'um', from: 'ab', until: 'bis', before: 'vor', around: 'gegen' },
    irregularHours: { 0: 'Mitternacht' },
    formatHour: (numberWord) => numberWord,
    dayPeriods: {
      night: 'Uhr nachts',
      morning: 'Uhr früh',
      evening: 'Uhr abends',
      lateEvening: 'Uhr abends',
    },
    contractions: [[/eins Uhr/, 'ein Uhr']],
  },
  fr: {
    prepositions: { at: 'à', from: 'dès', until: 'jusqu’à', before: 'avant', around: 'vers' },
    irregularHours: { 0: 'minuit', 1: 'une heure', 12: 'midi', 13: 'une heure' },
    formatHour: (numberWord) => `${numberWord} heures`,
    dayPeriods: { night: 'du matin', morning: 'du matin', evening: 'du soir', lateEvening: 'du soir' },
  },
  es: {
    prepositions: { at: 'a', from: 'desde', until: 'hasta', before: 'antes de', around: 'hacia' },
    irregularHours: { 0: 'medianoche', 1: 'la una', 12: 'mediodía', 13: 'la una' },
    formatHour: (numberWord) => `las ${numberWord}`,
    formatClockTime: (digits, hourOfDay) => (hourOfDay === 1 ? `la ${digits}` : `las ${digits}`),
    dayPeriods: {
      night: 'de la madrugada',
      morning: 'de la mañana',
      evening: 'de la tarde',
      lateEvening: 'de la noche',
    },
  },
};

function getDayPeriodSuffix(hourOfDay: number, { dayPeriods }: TimeGrammar): string {
  if (hourOfDay >= 21) return ` ${dayPeriods.lateEvening}`;
  if (hourOfDay >= 18) return ` ${dayPeriods.evening}`;
  if (hourOfDay >= 8 || hourOfDay === 0) return '';
  return ` ${hourOfDay >= 4 ? dayPeriods.morning : dayPeriods.night}`;
}

function formatTimeOfDay(instant: Instant, language: Language): string {
  const grammar = GRAMMARS[language];
  const hourOfDay = getRomeHour(instant);
  const digits = getRomeClockTime(instant).replace(/^0/, '');
  if (!digits.endsWith(':00')) return grammar.formatClockTime?.(digits, hourOfDay) ?? digits;

  const hourName =
    grammar.irregularHours[hourOfDay] ?? grammar.formatHour(spellNumber(hourOfDay % 12 || 12, language));
  return hourName + getDayPeriodSuffix(hourOfDay, grammar);
}

/** A whole hour in words (`alle tre`), any other time in digits (`alle 17:22`). */
export function formatSpokenTime(instant: Instant, preposition: TimePreposition, language: Language): string {
  const { prepositions, contractions = [] } = GRAMMARS[language];
  return contractions.reduce(
    (phrase, [pattern, replacement]) => phrase.replace(pattern, replacement),
    `${prepositions[preposition]} ${formatTimeOfDay(instant, language)}`,
  );
}
