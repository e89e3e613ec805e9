import { GALE_MIN_GUST_KMH, WINDY_MIN_GUST_KMH } from '../forecast';

const MODERATE_MIN_GUST_KMH = 20;

type WindLevel = 'light' | 'moderate' | 'strong' | 'dangerous';

export function getWindLevel(gustKmh: number): WindLevel {
  if (gustKmh >= GALE_MIN_GUST_KMH) return 'dangerous';
  if (gustKmh >= WINDY_MIN_GUST_KMH) return 'strong';
  return gustKmh >= MODERATE_MIN_GUST_KMH ? 'moderate' : 'light';
}
