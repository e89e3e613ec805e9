import type { Locale } from '../locale';

export function createLocale(overrides: Partial<Locale> = {}): Locale {
  return { language: 'it', dialectCode: null, units: 'metric', ...overrides };
}
