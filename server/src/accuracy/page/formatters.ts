import type { CalendarDate } from '@copriti/core/time';

interface Formatters {
  formatCount: (count: number) => string;
  /** `count`, followed by the noun that agrees with it. */
  formatQuantity: (count: number, singular: string, plural: string) => string;
  formatDegrees: (differenceC: number) => string;
  formatPercent: (pct: number) => string;
  formatDate: (date: CalendarDate) => string;
  formatDateRange: (range: { fromDate: CalendarDate; toDate: CalendarDate }) => string;
  formatList: (items: string[]) => string;
}

export function createFormatters(localeTag: string): Formatters {
  const countFormat = new Intl.NumberFormat(localeTag);
  const degreeFormat = new Intl.NumberFormat(localeTag, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });
  const dateFormat = new Intl.DateTimeFormat(localeTag, { day: 'numeric', month: 'short', timeZone: 'UTC' });
  const listFormat = new Intl.ListFormat(localeTag);
  const formatDate = (date: CalendarDate): string => dateFormat.format(new Date(date)).replace(' ', '\u00a0');

  return {
    formatCount: (count) => countFormat.format(count),
    formatQuantity: (count, singular, plural) =>
      `${countFormat.format(count)} ${count === 1 ? singular : plural}`,
    formatDegrees: (differenceC) => `${degreeFormat.format(differenceC)}°`,
    formatPercent: (pct) => `${Math.round(pct)}%`,
    formatDate,
    formatDateRange: ({ fromDate, toDate }) => [...new Set([fromDate, toDate])].map(formatDate).join(' – '),
    formatList: (items) => listFormat.format(items),
  };
}
