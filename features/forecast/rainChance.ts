const VISIBLE_MIN_PRECIP_PROB = 20;

/** Compact rows leave out the probability of a dry hour or day. */
export function formatRainChance(precipProb: number): string {
  return precipProb >= VISIBLE_MIN_PRECIP_PROB ? `${precipProb}%` : '';
}
