/** MeteoAlarm's EMMA_ID by the prefix of a civil protection zone code. */
const REGION_CODES: Record<string, string> = {
  Cala: 'IT001',
  Tren: 'IT002',
  Lomb: 'IT003',
  VDAo: 'IT004',
  Piem: 'IT005',
  Vene: 'IT006',
  Ligu: 'IT007',
  Emil: 'IT008',
  Tosc: 'IT009',
  Umbr: 'IT010',
  Marc: 'IT011',
  Lazi: 'IT012',
  Abru: 'IT013',
  Moli: 'IT014',
  Pugl: 'IT015',
  Camp: 'IT016',
  Basi: 'IT017',
  Sici: 'IT018',
  Sard: 'IT019',
  Friu: 'IT020',
};

export function getZoneRegionCode(zoneCode: string): string | undefined {
  return REGION_CODES[zoneCode.replace(/-.*/, '')];
}
