import type { Place } from '../places';
import { DIALECT_CODES, type DialectCode } from './types';

interface Dialect {
  /** The name that its speakers use. */
  endonym: string;
  city: string;
  /** The city's province, and the neighbouring ones whose speech is close to it. */
  provinces: string[];
}

const DIALECTS: Record<DialectCode, Dialect> = {
  bari: { endonym: 'Barése', city: 'Bari', provinces: ['BA', 'BT'] },
  bologna: { endonym: 'Bulgnais', city: 'Bologna', provinces: ['BO'] },
  cagliari: { endonym: 'Casteddaju', city: 'Cagliari', provinces: ['CA', 'SU'] },
  firenze: { endonym: 'Fiorentino', city: 'Firenze', provinces: ['FI', 'PO'] },
  genova: { endonym: 'Zeneize', city: 'Genova', provinces: ['GE', 'SV'] },
  milano: { endonym: 'Milanes', city: 'Milano', provinces: ['MI', 'MB'] },
  napoli: { endonym: 'Napulitano', city: 'Napoli', provinces: ['NA', 'CE'] },
  palermo: { endonym: 'Palermitanu', city: 'Palermo', provinces: ['PA'] },
  roma: { endonym: 'Romanesco', city: 'Roma', provinces: ['RM'] },
  torino: { endonym: 'Turinèis', city: 'Torino', provinces: ['TO'] },
  trieste: { endonym: 'Triestin', city: 'Trieste', provinces: ['TS'] },
  venezia: { endonym: 'Venessian', city: 'Venezia', provinces: ['VE'] },
};

/** The same in every language, such as `Zeneize (Genova)`. */
export function getDialectName(dialectCode: DialectCode): string {
  const { endonym, city } = DIALECTS[dialectCode];
  return `${endonym} (${city})`;
}

export function suggestDialect({ province }: Pick<Place, 'province'>): DialectCode | null {
  return DIALECT_CODES.find((dialectCode) => DIALECTS[dialectCode].provinces.includes(province)) ?? null;
}
