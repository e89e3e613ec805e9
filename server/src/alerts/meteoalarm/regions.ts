import { findMinBy } from '@copriti/core/collections';
import { type Coordinates, getDistanceKm } from '@copriti/core/places';
import referencePoints from './regionPoints.generated.json';

/** `code` is MeteoAlarm's EMMA_ID, and `name` is spelled as in the place catalog. */
const REGIONS = [
  { code: 'IT001', zonePrefix: 'Cala', name: 'Calabria' },
  { code: 'IT002', zonePrefix: 'Tren', name: 'Trentino-Alto Adige' },
  { code: 'IT003', zonePrefix: 'Lomb', name: 'Lombardia' },
  { code: 'IT004', zonePrefix: 'VDAo', name: "Valle d'Aosta" },
  { code: 'IT005', zonePrefix: 'Piem', name: 'Piemonte' },
  { code: 'IT006', zonePrefix: 'Vene', name: 'Veneto' },
  { code: 'IT007', zonePrefix: 'Ligu', name: 'Liguria' },
  { code: 'IT008', zonePrefix: 'Emil', name: 'Emilia-Romagna' },
  { code: 'IT009', zonePrefix: 'Tosc', name: 'Toscana' },
  { code: 'IT010', zonePrefix: 'Umbr', name: 'Umbria' },
  { code: 'IT011', zonePrefix: 'Marc', name: 'Marche' },
  { code: 'IT012', zonePrefix: 'Lazi', name: 'Lazio' },
  { code: 'IT013', zonePrefix: 'Abru', name: 'Abruzzo' },
  { code: 'IT014', zonePrefix: 'Moli', name: 'Molise' },
  { code: 'IT015', zonePrefix: 'Pugl', name: 'Puglia' },
  { code: 'IT016', zonePrefix: 'Camp', name: 'Campania' },
  { code: 'IT017', zonePrefix: 'Basi', name: 'Basilicata' },
  { code: 'IT018', zonePrefix: 'Sici', name: 'Sicilia' },
  { code: 'IT019', zonePrefix: 'Sard', name: 'Sardegna' },
  { code: 'IT020', zonePrefix: 'Friu', name: 'Friuli-Venezia Giulia' },
];

export function getZoneRegionCode(zoneCode: string): string | undefined {
  return REGIONS.find(({ zonePrefix }) => zoneCode.startsWith(zonePrefix))?.code;
}

/** Needs no zone shapes. Exact for every municipality, and approximate between them. */
export function findNearestRegionCode(point: Coordinates): string | undefined {
  const nearestPoint = findMinBy(referencePoints, (referencePoint) => getDistanceKm(point, referencePoint));
  return REGIONS.find(({ name }) => name === nearestPoint?.region)?.code;
}
