import { SECOND_MS } from '@copriti/core/time';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { advanceTime, renderApp } from '@/test/renderApp';

const POSITION = { lat: 44.61712, lon: 10.88523 };
const ROUNDED_POSITION_PATTERN = /44\.62\D+10\.89/;
const PRECISE_COORDINATE_PATTERN = /\d\.\d{3}/;
const SCREEN_URLS = [
  '/map?view=radar',
  '/map?view=italy',
  '/plans?view=activities',
  '/plans?view=trip',
  '/mountain?view=sites',
  '/mountain?view=snow',
  '/place/current/hours',
  '/activity/running?placeId=current',
  '/widget',
];

async function serializeRequest(request: Request) {
  const { pathname, search } = new URL(request.url);
  return { route: `${request.method} ${pathname}`, payload: search + (await request.text()) };
}

it('sends the follow-me position with two decimals at most, on every route', async () => {
  const { network } = await renderApp({
    placeIds: [],
    position: POSITION,
    pushPermission: 'granted',
    settings: { followMe: true },
  });
  await screen.findByTestId('advice-sentence');
  for (const url of SCREEN_URLS) {
    act(() => router.navigate(url));
    await advanceTime(SECOND_MS);
  }

  const requests = await Promise.all(network.requests.map(serializeRequest));
  const findRoutes = (pattern: RegExp) =>
    new Set(requests.filter(({ payload }) => pattern.test(payload)).map(({ route }) => route));
  expect(findRoutes(PRECISE_COORDINATE_PATTERN)).toEqual(new Set());
  expect(findRoutes(ROUNDED_POSITION_PATTERN)).toEqual(
    new Set(['GET /forecast', 'GET /nowcast', 'GET /alerts', 'PUT /subscription']),
  );
  expect(findRoutes(/lat/)).toContain('POST /forecast/summaries');
});
