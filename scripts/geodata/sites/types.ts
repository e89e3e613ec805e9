import type { ForecastPoint } from '@copriti/core/places';

export const SITE_KINDS = ['peak', 'hut', 'pass', 'skiArea'] as const;
export type SiteKind = (typeof SITE_KINDS)[number];

export interface Site extends ForecastPoint {
  /** Stored with users' saved places, so it never changes. */
  id: string;
  kind: SiteKind;
  name: string;
  massif: string | null;
  isRoadPass: boolean;
  aliases: string[];
}
