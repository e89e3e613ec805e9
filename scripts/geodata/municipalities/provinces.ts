import type { CensusEntry } from './census';
import type { RegisterEntry } from './register';

// Sardinia's eight provinces of 2026 have the borders of 2016, except for Genoni, Seulo and Teulada.
const SARDINIAN_PROVINCES_BY_2016_CODE: Record<number, string> = {
  90: 'SS',
  91: 'NU',
  92: 'CA',
  95: 'OR',
  104: 'OT',
  105: 'OG',
  106: 'VS',
  107: 'CI',
};
const PROVINCE_OVERRIDES: Record<string, string> = { '111023': 'CA', '111082': 'NU', '111089': 'CI' };

const CAPITALS_SINCE_2020 = [
  '040007', // Cesena
  '041067', // Urbino
  '090047', // Olbia
  '090070', // Tempio Pausania
  '091037', // Lanusei
  '091095', // Tortolì
  '111035', // Iglesias
  '111067', // Sanluri
  '111096', // Villacidro
];

export function getProvince({ id, province }: RegisterEntry, [censusEntry]: CensusEntry[]): string {
  const sardinianProvince = censusEntry && SARDINIAN_PROVINCES_BY_2016_CODE[censusEntry.provinceCode2016];
  return PROVINCE_OVERRIDES[id] ?? sardinianProvince ?? province;
}

export function isProvincialCapital({ id }: RegisterEntry, censusEntries: CensusEntry[]): boolean {
  return CAPITALS_SINCE_2020.includes(id) || censusEntries.some((entry) => entry.isProvincialCapital);
}
