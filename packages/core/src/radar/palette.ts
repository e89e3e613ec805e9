import { RAINING_MIN_RATE_MM_H } from '../nowcast';

/**
 * The colours of a radar image and its legend as `#RRGGBBAA`, by ascending rate. Lighter rain is more
 * transparent, so it is pale on the light map and dim on the dark one, and one image serves both.
 */
export const RAIN_LEVELS = [
  { minRateMmH: RAINING_MIN_RATE_MM_H, color: '#2B7FFF47' },
  { minRateMmH: 0.5, color: '#2B7FFF85' },
  { minRateMmH: 2, color: '#2B7FFFC7' },
  { minRateMmH: 6, color: '#FFC933D6' },
  { minRateMmH: 15, color: '#FF801FD6' },
  { minRateMmH: 30, color: '#E01838E0' },
] as const;

export const NO_COVERAGE_COLOR = '#80808047';
