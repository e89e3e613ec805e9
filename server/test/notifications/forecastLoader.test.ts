import { createForecast } from '@copriti/core/testing';
import { MINUTE_MS, toEpochMs } from '@copriti/core/time';
import { expect, it, vi } from 'vitest';
import { createDevClock } from '../../dev/devClock';
import { createForecastLoader } from '../../src/notifications/forecastLoader';
import { BOLOGNA } from '../support/subscriptionFactory';

const FORECAST = createForecast();

async function createLoaderAfterFailures(failureCount: number) {
  const clock = createDevClock(toEpochMs(FORECAST.fetchedAt), { getTime: () => 0 });
  const getForecast = vi.fn().mockRejectedValue(new Error('upstream error'));
  const forecastService = { getForecast, getCachedForecast: vi.fn() };
  const loadForecast = createForecastLoader({ clock, forecastService }, { kind: 'job' });
  for (let index = 0; index < failureCount; index++) await loadForecast(BOLOGNA, undefined);
  getForecast.mockResolvedValue(FORECAST);
  return { clock, loadForecast };
}

it.each([
  { failureCount: 2, isFetched: true },
  { failureCount: 3, isFetched: false },
])(
  'after $failureCount consecutive failures, isFetched is $isFetched',
  async ({ failureCount, isFetched }) => {
    const { loadForecast } = await createLoaderAfterFailures(failureCount);
    expect(await loadForecast(BOLOGNA, undefined)).toBe(isFetched ? FORECAST : undefined);
  },
);

it('stops fetching after a minute', async () => {
  const { clock, loadForecast } = await createLoaderAfterFailures(0);
  clock.advanceTime(MINUTE_MS + 1);
  expect(await loadForecast(BOLOGNA, undefined)).toBeUndefined();
});

it('returns a recent cached forecast after it has stopped fetching', async () => {
  const { loadForecast } = await createLoaderAfterFailures(3);
  expect(await loadForecast(BOLOGNA, FORECAST)).toBe(FORECAST);
});
