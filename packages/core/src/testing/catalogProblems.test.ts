import type { SentenceTemplates } from '../sentences';
import { findCatalogProblems } from './catalogProblems';

describe('findCatalogProblems', () => {
  const templates = { rain: ['{start:at}'] };
  const languages = { it: templates, en: templates, de: templates, fr: templates, es: templates };

  it.each<[SentenceTemplates, string]>([
    [{}, 'de.rain: missing key'],
    [{ rain: ['{start:at}'], snow: ['Schnee'] }, 'de.snow: unknown key'],
    [{ rain: ['{start:um}'] }, 'de.rain: unknown format "um"'],
    [{ rain: ['Regen'] }, 'de.rain: missing parameter "start"'],
    [{ rain: ['{start:at} {end:at}'] }, 'de.rain: unknown parameter "end"'],
    [{ rain: ['{start:at}', '{start'] }, 'de.rain: malformed variant "{start"'],
  ])('reports for %j: %s', (de, expected) => {
    expect(findCatalogProblems({ languages: { ...languages, de } })).toEqual([expected]);
  });

  it('accepts a dialect that omits keys', () => {
    expect(findCatalogProblems({ languages, dialects: { roma: {} } })).toEqual([]);
  });
});
