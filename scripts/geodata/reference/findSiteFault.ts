import { isMatchingSite } from '../sites/siteMatching';
import type { Site } from '../sites/types';
import type { Reference } from './readReferences';

const MAX_ELEVATION_ERROR_M = 50;

function confirmsElevation(site: Site, { elevationM, baseElevationM }: Reference): boolean {
  if (elevationM === null) return false;
  if (site.kind !== 'skiArea') return Math.abs(site.elevationM - elevationM) <= MAX_ELEVATION_ERROR_M;
  return baseElevationM !== null && site.elevationM >= baseElevationM && site.elevationM <= elevationM;
}

/** Why no reference confirms `site`. It holds no reference value, because the references' licences differ from the list's. */
export function findSiteFault(site: Site, references: Reference[]): string | undefined {
  const matches = references.filter(
    (reference) => reference.kind === site.kind && isMatchingSite(site, reference),
  );
  if (matches.length === 0) return 'name or position not confirmed';
  return matches.some((reference) => confirmsElevation(site, reference))
    ? undefined
    : 'elevation not confirmed';
}
