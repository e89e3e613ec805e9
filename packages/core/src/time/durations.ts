export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
/** 24 hours. A Europe/Rome calendar day can last 23 or 25: use `addDays` for dates. */
export const DAY_MS = 24 * HOUR_MS;
