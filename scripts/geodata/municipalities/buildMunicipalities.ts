import { groupBy, sumBy } from '@copriti/core/collections';
import type { PlaceRecord } from '../PlaceRecord';
import { readCensus } from './census';
import { EXONYMS } from './exonyms';
import { getLandmass } from './landmasses';
import { getProvince, isProvincialCapital } from './provinces';
import { listSourceCodes, readRegister, type RegisterEntry } from './register';
import { readSettlements } from './settlements';
import { selectTownCentre, TOWN_CENTRE_OVERRIDES } from './townCentre';

function listAliases({ id, name, secondLanguageName }: RegisterEntry): string[] {
  const bilingualNames = secondLanguageName ? [secondLanguageName, `${name} ${secondLanguageName}`] : [];
  return [...bilingualNames, ...(EXONYMS[id] ?? [])];
}

/** Joins the three sources by ISTAT code. Names are not unique, and differ between the sources. */
export function buildMunicipalities(): PlaceRecord[] {
  const settlements = readSettlements();
  const settlementsByCode = groupBy(settlements, ({ municipalityCode }) => municipalityCode);
  const censusByCode = groupBy(readCensus(), ({ code }) => code);

  return readRegister().map((entry) => {
    const codes = listSourceCodes(entry.id);
    const censusEntries = codes.flatMap((code) => censusByCode.get(code) ?? []);
    const candidates = codes.flatMap((code) => settlementsByCode.get(code) ?? []);
    const overrideId = TOWN_CENTRE_OVERRIDES[entry.id];
    const centre = overrideId
      ? settlements.find(({ id }) => id === overrideId)
      : selectTownCentre(entry.name, candidates);
    if (!centre) throw new Error(`GeoNames has no settlement for ${entry.name} (${entry.id}).`);

    return {
      id: entry.id,
      kind: 'municipality',
      name: entry.name,
      province: getProvince(entry, censusEntries),
      region: entry.region,
      lat: centre.lat,
      lon: centre.lon,
      elevationM: centre.elevationM,
      population: censusEntries.length > 0 ? sumBy(censusEntries, ({ population }) => population) : null,
      isProvincialCapital: isProvincialCapital(entry, censusEntries),
      landmass: getLandmass(entry),
      massif: null,
      isRoadPass: false,
      aliases: listAliases(entry),
      secondaryNames: [...censusEntries, ...candidates].map(({ name }) => name),
    };
  });
}
