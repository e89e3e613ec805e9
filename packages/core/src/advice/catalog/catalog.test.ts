import { ALERT_SOURCES, formatAlertLevel } from '../../alerts';
import { findMaxBy } from '../../collections';
import { DIALECT_CODES, type Language, LANGUAGES } from '../../locale';
import { renderSentence, type SentenceCatalog } from '../../sentences';
import { createAlert, createLocale, findCatalogProblems, getTestTime } from '../../testing';
import { HOURLY_CATALOG } from './hourly';
import { TODAY_CATALOG } from './today';
import { WEEK_CATALOG } from './week';

const LOCALES = [
  ...LANGUAGES.map((language) => createLocale({ language })),
  ...DIALECT_CODES.map((dialectCode) => createLocale({ dialectCode })),
];
const time = getTestTime('16:00');
const PARAMETERS = {
  start: time,
  end: time,
  time,
  dayOffset: 0,
  minuteCount: 25,
  gustKmh: 100,
  changeC: 4,
  tempC: 20,
};

function getLongestLevelName(sentenceKey: string, language: Language) {
  const level = sentenceKey.startsWith('red') ? 'red' : 'orange';
  const names = ALERT_SOURCES.map((source) => formatAlertLevel(createAlert({ source, level }), language));
  return findMaxBy(names, (name) => name.length) ?? '';
}

function renderAllSentences(catalog: SentenceCatalog) {
  return LOCALES.flatMap((locale) =>
    Object.entries(catalog.languages[locale.language]).flatMap(([sentenceKey, variants]) => {
      const parameters = { ...PARAMETERS, levelName: getLongestLevelName(sentenceKey, locale.language) };
      return variants.map((_variant, variantIndex) =>
        renderSentence(catalog, { sentenceKey, parameters, variantIndex }, locale),
      );
    }),
  );
}

describe.each<{ name: string; catalog: SentenceCatalog; minVariantCount: number; maxLength: number }>([
  { name: 'today', catalog: TODAY_CATALOG, minVariantCount: 3, maxLength: 100 },
  { name: 'hourly', catalog: HOURLY_CATALOG, minVariantCount: 2, maxLength: 22 },
  { name: 'week', catalog: WEEK_CATALOG, minVariantCount: 3, maxLength: 40 },
])('$name catalog', ({ catalog, minVariantCount, maxLength }) => {
  it('has the same keys and parameters in every language', () => {
    expect(findCatalogProblems(catalog)).toEqual([]);
  });

  it(`has at least ${minVariantCount} variants per key`, () => {
    const variantLists = Object.values(catalog.languages).flatMap((templates) => Object.values(templates));
    expect(variantLists.filter((variants) => variants.length < minVariantCount)).toEqual([]);
  });

  it.each(LANGUAGES)('has no duplicate variant in %s', (language) => {
    const variants = Object.values(catalog.languages[language]).flat();
    expect(variants.filter((variant, index) => variants.indexOf(variant) !== index)).toEqual([]);
  });

  it(`renders at most ${maxLength} characters`, () => {
    expect(renderAllSentences(catalog).filter((text) => text.length > maxLength)).toEqual([]);
  });

  it('uses typographic apostrophes', () => {
    expect(renderAllSentences(catalog).filter((text) => text.includes("'"))).toEqual([]);
  });
});

describe.each(DIALECT_CODES)('dialect %s', (dialectCode) => {
  const keys = Object.keys(TODAY_CATALOG.dialects?.[dialectCode] ?? {});

  it('covers at least 30 situations', () => {
    expect(keys.length).toBeGreaterThanOrEqual(30);
  });

  it('leaves alerts and frost to the selected language', () => {
    expect(keys.filter((key) => /alert|frost/i.test(key))).toEqual([]);
  });
});
