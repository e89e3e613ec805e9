import { DIALECT_CODES } from '../locale';
import { createAdvice, createLocale, HOUR_PRESETS } from '../testing';
import romaSentences from './catalog/today/dialects/roma.json';
import { renderAdviceSentence, renderSampleSentence } from './renderAdvice';

const GERMAN_WITH_DIALECT = createLocale({ language: 'de', dialectCode: 'roma' });

it('uses the dialect when it has the key', () => {
  expect(romaSentences.sunnyMild).toContain(renderAdviceSentence(createAdvice('08:00'), GERMAN_WITH_DIALECT));
});

it('uses the selected language when the dialect lacks the key', () => {
  const advice = createAdvice('08:00', [[0, 9, HOUR_PRESETS.frost]]);
  expect(renderAdviceSentence(advice, GERMAN_WITH_DIALECT)).toBe(
    renderAdviceSentence(advice, createLocale({ language: 'de' })),
  );
});

it('has a distinct sample sentence for Italian and each dialect', () => {
  const samples = [null, ...DIALECT_CODES].map((dialectCode) =>
    renderSampleSentence(createLocale({ dialectCode })),
  );
  expect(new Set(samples).size).toBe(samples.length);
});
