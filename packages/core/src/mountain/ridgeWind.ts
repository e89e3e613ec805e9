const MODERATE_MIN_GUST_KMH = 20;
const STRONG_MIN_GUST_KMH = 40;
const DANGEROUS_MIN_GUST_KMH = 60;

type WindLevel = 'light' | 'moderate' | 'strong' | 'dangerous';

export function getWindLevel(gustKmh: number): WindLevel {
  if (gustKmh >= DANGEROUS_MIN_GUST_KMH) return 'dangerous';
  if (gustKmh >= STRONG_MIN_GUST_KMH) return 'strong';
  return gustKmh >= MODERATE_MIN_GUST_KMH ? 'moderate' : 'light';
}
