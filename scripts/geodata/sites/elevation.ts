import { z } from 'zod';

const MAX_ELEVATION_M = 4810;
const MIN_ELEVATION_M = 10;

// "2.912" is read as 2912: as a decimal it would be below MIN_ELEVATION_M, so it is not ambiguous.
const ELEVATION_PATTERN = /^(\d[.,' ]\d{3}|\d+)(?:[.,](\d+))? ?(?:m|mt|metri)?\.?(?: ?s\.?l\.?m\.?)?$/i;

/** Whole metres from a value such as "2912", "2.912", "2912,4" or "2912 m s.l.m.". */
export const elevationSchema = z.string().transform((text, context) => {
  const [, integerPart = '', fraction = '0'] = ELEVATION_PATTERN.exec(text.normalize('NFKC').trim()) ?? [];
  const elevationM = Math.round(Number(`${integerPart.replace(/\D/, '')}.${fraction}`));
  if (elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M) return elevationM;
  context.addIssue(`expected metres from ${MIN_ELEVATION_M} to ${MAX_ELEVATION_M}, such as 2912`);
  return z.NEVER;
});
