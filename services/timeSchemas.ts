import { z } from 'zod/v3';

// `z.string().datetime()` would compile this expression again for every value.
export const instantSchema = z.string().regex(z.datetimeRegex({}));
export const calendarDateSchema = z.string().date();
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
