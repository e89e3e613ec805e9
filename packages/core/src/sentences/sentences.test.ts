import type { Locale } from '../locale';
import { createLocale, findCatalogProblems, getTestTime, TEST_DATE } from '../testing';
import { renderSentence } from './renderSentence';
import type { ParameterValue, SentenceCatalog, SentenceTemplates } from './types';
import { getVariantIndex } from './variantIndex';

function createCatalog(...variants: string[]): SentenceCatalog {
  const templates = { rain: variants };
  return { languages: { it: templates, en: templates, de: templates, fr: templates, es: templates } };
}

function renderRain(catalog: SentenceCatalog, value: ParameterValue, locale: Partial<Locale> = {}) {
  return renderSentence(
    catalog,
    { sentenceKey: 'rain', parameters: { value }, variantIndex: 4 },
    createLocale(locale),
  );
}

describe('placeholder formats', () => {
  it.each([
    ['it', 'at', '15:00', 'alle tre'],
    ['it', 'at', '13:00', 'all’una'],
    ['it', 'at', '12:00', 'a mezzogiorno'],
    ['it', 'from', '08:00', 'dalle otto'],
    ['it', 'until', '20:00', 'fino alle otto di sera'],
    ['it', 'before', '01:00', 'prima dell’una di notte'],
    ['it', 'before', '00:00', 'prima di mezzanotte'],
    ['it', 'around', '06:00', 'verso le sei di mattina'],
    ['it', 'before', '17:22', 'prima delle 17:22'],
    ['en', 'until', '12:00', 'until noon'],
    ['de', 'at', '15:00', 'um drei'],
    ['de', 'at', '13:00', 'um eins'],
    ['de', 'at', '01:00', 'um ein Uhr nachts'],
    ['fr', 'until', '13:00', 'jusqu’à une heure'],
    ['es', 'at', '15:00', 'a las tres'],
    ['es', 'before', '13:00', 'antes de la una'],
    ['it', 'clock', '09:05', '09:05'],
  ] as const)('renders %s "%s" for %s as "%s"', (language, format, clockTime, expected) => {
    expect(renderRain(createCatalog(`({value:${format}})`), getTestTime(clockTime), { language })).toBe(
      `(${expected})`,
    );
  });

  it.each([
    ['town', 'Bologna', 'a Bologna'],
    ['town', 'Ancona', 'ad Ancona'],
    ['town', "L'Aquila", 'all’Aquila'],
    ['town', 'La Spezia', 'alla Spezia'],
    ['town', 'La Thuile', 'a La Thuile'],
    ['number', 3, 'tre'],
    ['number', 47, '47'],
    ['decimal', 2500, '2.500'],
    ['minutes', 20, 'venti minuti'],
    ['minutes', 1, 'un minuto'],
    ['degrees', 5.6, 'sei gradi'],
    ['weekday', TEST_DATE, 'giovedì'],
    ['day', 1, 'domani'],
    ['text', '$& {value}', '$& {value}'],
  ])('renders "%s" for %s as "%s"', (format, value, expected) => {
    expect(renderRain(createCatalog(`({value:${format}})`), value)).toBe(`(${expected})`);
  });

  it('converts temperatures, differences and speeds to imperial units', () => {
    const catalog = createCatalog('{value:temperature}, {value:degrees}, {value:speed}');
    expect(renderRain(catalog, 5, { language: 'en', units: 'imperial' })).toBe('41°, nine degrees, 3 mph');
  });
});

describe('renderSentence', () => {
  const catalog = {
    ...createCatalog('Regen {value:at}'),
    dialects: { roma: { rain: ['Viè giù {value:at}'] }, bari: {} },
  };

  it('formats the placeholders of dialect text in Italian', () => {
    expect(renderRain(catalog, getTestTime('15:00'), { language: 'de', dialectCode: 'roma' })).toBe(
      'Viè giù alle tre',
    );
  });

  it('falls back to the language when the dialect lacks the key', () => {
    expect(renderRain(catalog, getTestTime('15:00'), { language: 'de', dialectCode: 'bari' })).toBe(
      'Regen um drei',
    );
  });

  it('takes variantIndex modulo the number of variants', () => {
    expect(renderRain(createCatalog('a', 'b', 'c'), 0)).toBe('b');
  });

  it('capitalizes a placeholder that starts a sentence', () => {
    expect(renderRain(createCatalog('{value}: {value}. ¡{value}!'), 'sol')).toBe('Sol: sol. ¡Sol!');
  });

  it('names a missing parameter in its error', () => {
    expect(() => renderRain(createCatalog('{start:at}'), 0)).toThrow('requires parameter "start"');
  });
});

describe('getVariantIndex', () => {
  it('increases by 1 on the next date', () => {
    expect(getVariantIndex('2028-01-01', '037006')).toBe(getVariantIndex('2027-12-31', '037006') + 1);
  });

  it('depends on placeId', () => {
    expect(getVariantIndex(TEST_DATE, '037006')).not.toBe(getVariantIndex(TEST_DATE, '058091'));
  });
});

describe('findCatalogProblems', () => {
  const { languages } = createCatalog('{start:at}');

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
