export const LANGUAGES = ['it', 'en', 'de', 'fr', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export const DIALECT_CODES = [
  'bari',
  'bologna',
  'cagliari',
  'firenze',
  'genova',
  'milano',
  'napoli',
  'palermo',
  'roma',
  'torino',
  'trieste',
  'venezia',
] as const;
export type DialectCode = (typeof DIALECT_CODES)[number];

/** `metric` is °C and km/h; `imperial` is °F and mph. */
export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** The settings that decide how a value or a sentence is worded. */
export interface Locale {
  language: Language;
  dialectCode: DialectCode | null;
  units: UnitSystem;
}
