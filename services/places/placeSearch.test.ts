import { openTestPlaceCatalog } from '@/test/openTestPlaceCatalog';
import type { PlaceCatalog } from './placeCatalog';

let catalog: PlaceCatalog;
beforeAll(async () => {
  catalog = await openTestPlaceCatalog();
});

async function searchMunicipalities(query: string, limit = 20) {
  const places = await catalog.searchPlaces(query, { kinds: ['municipality'], limit });
  return places.map(({ name, province }) => `${name} (${province})`);
}

describe.each<[string, Record<string, string>]>([
  [
    'case, accents, punctuation and spaces',
    {
      "forli'": 'Forlì (FC)',
      'l’aquila': "L'Aquila (AQ)",
      laquila: "L'Aquila (AQ)",
      '  BOLOGNA  ': 'Bologna (BO)',
      'san remo': 'Sanremo (IM)',
      none: 'None (TO)',
    },
  ],
  [
    'bilingual names',
    {
      bozen: 'Bolzano (BZ)',
      'Bolzano/Bozen': 'Bolzano (BZ)',
      Mühlbach: 'Rio di Pusteria (BZ)',
      muehlbach: 'Rio di Pusteria (BZ)',
      Števerjan: 'San Floriano del Collio (GO)',
    },
  ],
  [
    'exonyms',
    {
      milan: 'Milano (MI)',
      Venedig: 'Venezia (VE)',
      Gênes: 'Genova (GE)',
      Nápoles: 'Napoli (NA)',
    },
  ],
  [
    "saints' titles",
    {
      'S. Gimignano': 'San Gimignano (SI)',
      's.antioco': "Sant'Antioco (CI)",
      'santa agata bolognese': "Sant'Agata Bolognese (BO)",
      'st vincent': 'Saint-Vincent (AO)',
      'sankt ulrich': 'Ortisei (BZ)',
    },
  ],
  [
    'connectives and partial words',
    {
      'reggio emilia': "Reggio nell'Emilia (RE)",
      'reggio calabria': 'Reggio di Calabria (RC)',
      'reggio di emilia': "Reggio nell'Emilia (RE)",
      'reg em': "Reggio nell'Emilia (RE)",
      spezia: 'La Spezia (SP)',
      'bassano del': 'Bassano del Grappa (VI)',
    },
  ],
  [
    'a trailing province',
    {
      'castro le': 'Castro (LE)',
      'Castro (BG)': 'Castro (BG)',
      'castro, bergamo': 'Castro (BG)',
      'cortina bl': "Cortina d'Ampezzo (BL)",
    },
  ],
  [
    'villages and former municipalities',
    {
      mestre: 'Venezia (VE)',
      'madonna di campiglio': 'Pinzolo (TN)',
      lirio: 'Montalto Pavese (PV)',
    },
  ],
])('with %s', (_, expectedByQuery) => {
  it.each(Object.entries(expectedByQuery))('ranks first for %j: %s', async (query, expected) => {
    expect(await searchMunicipalities(query, 1)).toEqual([expected]);
  });
});

it('ranks both exact homonyms before larger towns', async () => {
  expect(await searchMunicipalities('castro', 3)).toEqual([
    'Castro (LE)',
    'Castro (BG)',
    'Castrovillari (CS)',
  ]);
});

it('ranks prefix matches by population', async () => {
  expect(await searchMunicipalities('bol', 2)).toEqual(['Bologna (BO)', 'Bolzano (BZ)']);
});

it('ranks a partial town name before an exact village name', async () => {
  const results = await searchMunicipalities('san giovanni', 200);
  const lastTownIndex = results.findLastIndex((name) => name.includes('Giovanni'));
  const firstVillageIndex = results.findIndex((name) => !name.includes('Giovanni'));
  expect(firstVillageIndex).toBe(lastTownIndex + 1);
});

it('reads a last word as part of the name before reading it as a province', async () => {
  expect((await searchMunicipalities('san pa', 1))[0]).toMatch(/^San Pa/);
});

it.each(['', '   ', '%', '_', '%ologna', 'b_logna', "'; DROP TABLE places; --", '🌧️'])(
  'finds nothing for %j',
  async (query) => {
    expect(await searchMunicipalities(query)).toEqual([]);
  },
);

it('finds nothing for an oversized query', async () => {
  expect(await searchMunicipalities('roma '.repeat(200_000))).toEqual([]);
});
