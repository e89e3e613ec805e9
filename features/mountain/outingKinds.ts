import type { PlaceKind } from '@copriti/core/places';

export const OUTING_KINDS = ['peak', 'hut', 'pass'] as const;
type OutingKind = (typeof OUTING_KINDS)[number];

export function isOutingKind(kind: PlaceKind): kind is OutingKind {
  return OUTING_KINDS.some((outingKind) => outingKind === kind);
}
