// The native pickers show a `Date` in the phone's time zone, so Europe/Rome values travel in its local fields.
import type { DateTimeRange } from './DateTimePicker';

// No time zone changes its clocks on this date.
const TIME_MODE_DATE = '2027-01-15';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function toPickerDate(value: string, mode: DateTimeRange['mode']): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `${TIME_MODE_DATE}T${value}:00`);
}

export function fromPickerDate(date: Date, mode: DateTimeRange['mode']): string {
  return mode === 'date'
    ? [date.getFullYear(), date.getMonth() + 1, date.getDate()].map(padTwoDigits).join('-')
    : [date.getHours(), date.getMinutes()].map(padTwoDigits).join(':');
}
