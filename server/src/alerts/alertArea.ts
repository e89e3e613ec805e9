import type { AlertLocation } from '@copriti/core/alerts';
import { listMunicipalityZones, type MunicipalityIndex } from './bulletin/municipalityIndex';
import { findNearestRegionCode, getZoneRegionCode } from './meteoalarm/regions';
import { findZone, type Zone } from './zones';

export interface AlertArea {
  /** The zone of the point, then the other zones of its municipality. */
  zoneCodes: string[];
  regionCode: string | undefined;
}

/** `zones` is empty until the first bulletin arrives, which must not hold back the regional warnings. */
export function resolveAlertArea(
  zones: Zone[],
  municipalityIndex: MunicipalityIndex | null,
  location: AlertLocation,
): AlertArea {
  if (zones.length === 0) return { zoneCodes: [], regionCode: findNearestRegionCode(location) };

  const pointZone = findZone(zones, location);
  const listedZones = municipalityIndex ? listMunicipalityZones(zones, municipalityIndex, location) : [];
  // The rounded position of a border town can lie in the neighbouring region.
  const regionZone = listedZones.find((zone) => zone === pointZone) ?? listedZones[0] ?? pointZone;
  return {
    zoneCodes: [...new Set([pointZone, ...listedZones].flatMap((zone) => zone?.code ?? []))],
    regionCode: regionZone && getZoneRegionCode(regionZone.code),
  };
}
