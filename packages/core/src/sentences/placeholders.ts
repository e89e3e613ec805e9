import {
  convertTemperatureDifference,
  formatSpeed,
  formatTemperature,
  getWeekdayName,
  type Language,
  type UnitSystem,
} from '../locale';
import { getRomeClockTime } from '../time';
import { DEGREE_NOUN, MINUTE_NOUN, spellCount } from './numberWords';
import { formatSpokenTime, type TimePreposition } from './spokenTime';
import { formatTownPhrase } from './townPhrase';
import type { ParameterValue } from './types';

type Formatter = (value: ParameterValue, language: Language, units: UnitSystem) => string;

/** Captures the parameter name and the optional format. */
export const PLACEHOLDER_PATTERN = /\{(\w+)(?::(\w+))?\}/g;

export const DEFAULT_FORMAT = 'text';

const TODAY: Record<Language, string> = {
  it: 'oggi',
  en: 'today',
  de: 'heute',
  fr: 'aujourd’hui',
  es: 'hoy',
};
const TOMORROW: Record<Language, string> = {
  it: 'domani',
  en: 'tomorrow',
  de: 'morgen',
  fr: 'demain',
  es: 'mañana',
};

function createTimeFormatter(preposition: TimePreposition): Formatter {
  return (instant, language) => formatSpokenTime(instant, preposition, language);
}

export const FORMATTERS: Record<string, Formatter> = {
  text: (value) => String(value),
  at: createTimeFormatter('at'),
  from: createTimeFormatter('from'),
  until: createTimeFormatter('until'),
  before: createTimeFormatter('before'),
  around: createTimeFormatter('around'),
  clock: (instant) => getRomeClockTime(instant),
  weekday: (date, language) => getWeekdayName(String(date), language, 'long'),
  day: (dayOffset, language) => (dayOffset === 0 ? TODAY : TOMORROW)[language],
  minutes: (count, language) => spellCount(Math.round(Number(count)), MINUTE_NOUN, language),
  temperature: (tempC, _language, units) => formatTemperature(Number(tempC), units),
  degrees: (differenceC, language, units) =>
    spellCount(convertTemperatureDifference(Number(differenceC), units), DEGREE_NOUN, language),
  speed: (speedKmh, _language, units) => formatSpeed(Number(speedKmh), units),
  town: (townName, language) => formatTownPhrase(String(townName), language),
};
