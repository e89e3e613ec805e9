import type { Locale } from '../locale';
import { createLocale, getTestTime, TEST_DATE } from '../testing';
import { renderSentence } from './renderSentence';
import type { ParameterValue, SentenceCatalog } from './types';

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
    ['it', 'around', '07:00', 'verso le sette di mattina'],
    ['it', 'from', '18:00', 'dalle sei di sera'],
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
