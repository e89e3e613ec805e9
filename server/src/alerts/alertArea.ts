import type { AlertLocation } from '@copriti/core/alerts';
import { listMunicipalityZones, type MunicipalityIndex } from './bulletin/municipalityIndex';
import { getZoneRegionCode } from './meteoalarm/regions';
import { findZone, type Zone } from './zones';

export interface AlertArea {
  /** The zone of the point, then the other zones of its municipality. */
  zoneCodes: string[];
  regionCode: string | undefined;
}

export function resolveAlertArea(
  zones: Zone[],
  municipalityIndex: MunicipalityIndex | null,
  location: AlertLocation,
): AlertArea {
  const pointZone = findZone(zones, location);
  const listedZones = municipalityIndex ? listMunicipalityZones(zones, municipalityIndex, location) : [];
  const zoneCodes = [...new Set([pointZone, ...listedZones].flatMap((zone) => zone?.code ?? []))];
  return { zoneCodes, regionCode: zoneCodes[0] && getZoneRegionCode(zoneCodes[0]) };
}
