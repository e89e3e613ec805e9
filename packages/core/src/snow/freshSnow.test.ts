import { createForecastFromSpans, createLocale, type HourSpan, TEST_DATE } from '../testing';
import { renderFreshSnowPush } from './freshSnow';

describe('fresh-snow push', () => {
  function renderPush(spans: HourSpan[]) {
    const place = { id: 'ski-livigno', name: 'Livigno' };
    return renderFreshSnowPush(
      { place, forecast: createForecastFromSpans(spans), date: TEST_DATE },
      createLocale({ language: 'en' }),
    );
  }

  it.each([-17, 6])('reports 10 cm at hour %d', (hourIndex) => {
    expect(renderPush([[hourIndex, hourIndex, { snowfallCm: 10 }]])?.title).toBe(
      'Livigno: 10 cm of fresh snow',
    );
  });

  it.each([
    [9.9, 0],
    [10, -18],
    [10, 7],
  ])('is absent for %d cm at hour %d', (snowfallCm, hourIndex) => {
    expect(renderPush([[hourIndex, hourIndex, { snowfallCm }]])).toBeNull();
  });
});
