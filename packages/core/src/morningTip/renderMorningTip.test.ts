import {
  createForecast,
  createLocale,
  createPlace,
  findCatalogProblems,
  type ForecastOptions,
  getTestTime,
  HOUR_PRESETS,
} from '../testing';
import { MORNING_TIP_CATALOG } from './catalog';
import { renderMorningTip } from './renderMorningTip';

const { rain } = HOUR_PRESETS;

function renderTip(overrideHour: ForecastOptions['overrideHour'], clockTime = '07:00') {
  const input = {
    place: createPlace(),
    forecast: createForecast({ overrideHour }),
    now: getTestTime(clockTime),
  };
  return renderMorningTip(input, createLocale({ language: 'it' }));
}

it('has a complete catalog', () => {
  expect(findCatalogProblems(MORNING_TIP_CATALOG)).toEqual([]);
});

it('names the umbrella and the clothing in the title', () => {
  expect(renderTip(() => ({ ...rain, feelsC: 8 }))?.title).toBe('Bologna oggi: ombrello, cappotto');
});

it('says in the body when the rain starts', () => {
  expect(renderTip(({ hourOfDay }) => (hourOfDay === 15 ? rain : undefined))?.body).toContain('tre');
});

it('advises no umbrella when the only rain is tomorrow', () => {
  expect(renderTip(({ dayIndex }) => (dayIndex === 1 ? rain : undefined))?.title).toContain(
    'niente ombrello',
  );
});

it('adds the windproof layer', () => {
  expect(renderTip(() => ({ gustKmh: 40 }))?.title).toContain('golfino, giacca a vento');
});

it('describes tomorrow when it is sent from 22:00', () => {
  expect(renderTip(undefined, '22:30')?.title).toMatch(/^Bologna domani/);
});
