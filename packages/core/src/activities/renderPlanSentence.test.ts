import { LANGUAGES } from '../locale';
import {
  createForecast,
  createLocale,
  findCatalogProblems,
  type ForecastOptions,
  getTestTime,
  TEST_DATE,
} from '../testing';
import { ACTIVITY_KEYS, type ActivityKey } from './activities';
import { ACTIVITY_CATALOG } from './catalog';
import { evaluatePlan } from './evaluatePlan';
import { renderPlanSentence } from './renderPlanSentence';

const MAX_SENTENCE_LENGTH = 100;

function renderAnswer(
  activityKey: ActivityKey,
  overrideHour?: ForecastOptions['overrideHour'],
  locale = createLocale({ language: 'en' }),
) {
  const conditions = { forecast: createForecast({ overrideHour }), now: getTestTime('08:00') };
  const result = evaluatePlan(activityKey, { fromDate: TEST_DATE, toDate: TEST_DATE }, conditions)!;
  return renderPlanSentence(result, conditions, locale);
}

it('has a complete catalog', () => {
  expect(findCatalogProblems(ACTIVITY_CATALOG)).toEqual([]);
});

it.each(LANGUAGES)('answers for every activity within 100 characters in %s', (language) => {
  const sentences = ACTIVITY_KEYS.map((activityKey) =>
    renderAnswer(activityKey, undefined, createLocale({ language })),
  );
  expect(sentences.filter((sentence) => sentence.length > MAX_SENTENCE_LENGTH)).toEqual([]);
});

it('gives the time of the sunset', () => {
  expect(renderAnswer('sunset')).toContain('19:55');
});

it('gives the reason and the end of the window for a fair verdict', () => {
  expect(renderAnswer('laundry', ({ hourOfDay }) => ({ windKmh: hourOfDay < 12 ? 10 : 45 }))).toBe(
    'It’s far too blowy. If you’re quick, you have until noon.',
  );
});

it('gives the start of a fair window that follows the bad weather', () => {
  expect(renderAnswer('laundry', ({ hourOfDay }) => ({ windKmh: hourOfDay < 16 ? 45 : 10 }))).toBe(
    'It’s far too blowy. You could try from four until eight in the evening.',
  );
});

it.each([
  [1, 'Wait until tomorrow'],
  [2, 'Make it Saturday'],
  [7, 'Ask me again'],
])('after %i cold days says "%s"', (coldDayCount, expected) => {
  const sentence = renderAnswer('picnic', ({ dayIndex }) => ({ tempC: dayIndex < coldDayCount ? 9 : 20 }));
  expect(sentence).toContain(`Below 16° it’s too cold for that. ${expected}`);
});

it('points to a ski area when there is no snow', () => {
  expect(renderAnswer('skiing')).toBe('There isn’t enough snow here. Choose a ski area higher up.');
});
