import type { Language } from './types';

const MINUS_SIGN = '−';

const SEPARATORS: Record<Language, { decimal: string; thousands: string }> = {
  it: { decimal: ',', thousands: '.' },
  en: { decimal: '.', thousands: ',' },
  de: { decimal: ',', thousands: '.' },
  fr: { decimal: ',', thousands: '\u00a0' },
  es: { decimal: ',', thousands: '.' },
};

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Trailing zeros are dropped, and a `value` that rounds to zero has no sign. */
export function formatDecimal(value: number, language: Language, maxFractionDigits: number): string {
  const { decimal, thousands } = SEPARATORS[language];
  const rounded = Number(value.toFixed(maxFractionDigits));
  const digits = String(Math.abs(rounded))
    .replace('.', decimal)
    .replace(/^\d+/, (integerDigits) => integerDigits.replace(/\B(?=(\d{3})+$)/g, thousands));
  return rounded < 0 ? MINUS_SIGN + digits : digits;
}
