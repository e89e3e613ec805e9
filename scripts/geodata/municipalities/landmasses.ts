import type { Landmass } from '@copriti/core/places';
import type { RegisterEntry } from './register';

/** The ISTAT codes of the municipalities whose town centre is on an island without a bridge. */
const SMALL_ISLANDS: [Landmass, string[]][] = [
  ['capraia', ['049005']],
  ['capri', ['063004', '063014']],
  ['elba', ['049003', '049004', '049010', '049011', '049013', '049014', '049021']],
  ['favignana', ['081009']],
  ['giglio', ['053012']],
  ['ischia', ['063007', '063019', '063031', '063037', '063038', '063078']],
  ['laMaddalena', ['090035']],
  ['lampedusa', ['084020']],
  ['lipari', ['083041']],
  ['monteIsola', ['017111']],
  ['pantelleria', ['081014']],
  ['ponza', ['059018']],
  ['procida', ['063061']],
  ['salina', ['083037', '083043', '083087']],
  ['sanPietro', ['111010']],
  ['tremiti', ['071026']],
  ['ustica', ['082075']],
  ['ventotene', ['059033']],
];
const ISLAND_REGIONS: Record<string, Landmass> = { Sicilia: 'sicily', Sardegna: 'sardinia' };

export function getLandmass({ id, region }: RegisterEntry): Landmass {
  const smallIsland = SMALL_ISLANDS.find(([, codes]) => codes.includes(id))?.[0];
  return smallIsland ?? ISLAND_REGIONS[region] ?? 'mainland';
}
