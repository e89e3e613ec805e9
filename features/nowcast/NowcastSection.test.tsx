import { type Nowcast, NOWCAST_STEP_COUNT, NOWCAST_STEP_MS } from '@copriti/core/nowcast';
import { createForecast, getTestTime } from '@copriti/core/testing';
import { MINUTE_MS, toIsoInstant } from '@copriti/core/time';
import { act, screen } from '@testing-library/react-native';
import { pressButtons } from '@/test/pressButtons';
import { advanceTime, renderApp } from '@/test/renderApp';

/** Today with rain from `startMinute` until `endMinute`, counted from `now`. */
async function renderRain({
  startMinute = 20,
  endMinute = 75,
  source = 'radar' as Nowcast['source'],
  now = getTestTime('08:00'),
  tempC = 15,
} = {}) {
  const steps = Array.from({ length: NOWCAST_STEP_COUNT + 1 }, (_, index) => ({
    time: toIsoInstant(now + index * NOWCAST_STEP_MS),
    rateMmH: index * 5 >= startMinute && index * 5 < endMinute ? 3 : 0,
  }));
  const observedAt = toIsoInstant(now - 10 * MINUTE_MS);
  const device = await renderApp({
    now,
    routes: {
      'GET /forecast': () => createForecast({ fetchedAt: now, overrideHour: () => ({ tempC }) }),
      'GET /nowcast': () => ({ source, observedAt, isRaining: false, rainStartsAt: null, steps }),
    },
  });
  await screen.findByTestId('advice-sentence');
  return device;
}

it('describes the same rain in the sentence, the chart and the umbrella card', async () => {
  await renderRain();
  expect(screen.getByTestId('advice-sentence')).toHaveTextContent(/twenty minutes/i);
  expect(screen.getByLabelText('Umbrella: Yes, in 20 minutes')).toBeVisible();
  expect(
    screen.getByLabelText(
      'Next two hours · radar at 07:50. Rain from 08:20 to about 09:15, moderate intensity',
    ),
  ).toBeVisible();
});

it('counts down as time passes', async () => {
  await renderRain();
  await advanceTime(19 * MINUTE_MS);
  expect(screen.getByLabelText('Umbrella: Yes, in 1 minute')).toBeVisible();
});

it('says when the current rain ends', async () => {
  await renderRain({ startMinute: 0, endMinute: 25 });
  expect(screen.getByText('Rain until about 08:25')).toBeVisible();
  expect(screen.getByLabelText('Umbrella: Yes, right now')).toBeVisible();
});

it('gives no end for rain that outlasts the nowcast', async () => {
  await renderRain({ startMinute: 90, endMinute: Infinity });
  expect(screen.getByText('Rain from 09:30 onwards')).toBeVisible();
});

it('qualifies a "no" when the radar shows rain more than 30 minutes away', async () => {
  await renderRain({ startMinute: 60 });
  expect(screen.getByLabelText('Umbrella: No, not just yet')).toBeVisible();
});

it('says snow below freezing', async () => {
  await renderRain({ tempC: -2 });
  expect(screen.getByText('Snow from 08:20 to about 09:15')).toBeVisible();
});

it('shows no chart when the two hours are dry', async () => {
  await renderRain({ startMinute: Infinity });
  expect(screen.queryByLabelText(/^Next two hours/)).toBeNull();
});

it('starts the dry window after the hours with radar rain', async () => {
  await renderRain();
  expect(screen.getByLabelText('To go out and stay dry, 10:00 to 22:00')).toBeVisible();
});

it.each([
  [0, 'rain'],
  [20, 'clear'],
])('with radar rain in %d minutes shows the current sky as %s', async (startMinute, expectedSky) => {
  await renderRain({ startMinute });
  expect(screen.getByLabelText(new RegExp(`^Now 15°, ${expectedSky}`))).toBeVisible();
  expect(screen.getByLabelText(new RegExp(`^08:00, ${expectedSky}`))).toBeVisible();
});

it('shows radar rain that the models miss in the first row of Hourly', async () => {
  await renderRain({ startMinute: 0 });
  await pressButtons('Hour by hour');
  expect(
    await screen.findByLabelText(/^08:00, rain, 15°, feels like \d+°, on the radar, wind/),
  ).toBeVisible();
});

it('advises an umbrella in Places for radar rain that the models miss', async () => {
  await renderRain();
  await pressButtons('My places');
  expect(await screen.findByTestId('town-row')).toHaveTextContent(/take an umbrella/i);
});

it('does not link to the radar without radar', async () => {
  await renderRain({ source: 'model' });
  expect(screen.queryByRole('button', { name: /^Next two hours/ })).toBeNull();
});

it('names the forecast as the source and gives no minute count without radar', async () => {
  await renderRain({ source: 'model' });
  expect(screen.getByText('Next two hours · forecast, no radar')).toBeVisible();
  expect(screen.queryByText(/minutes/)).toBeNull();
});

it('does not title the umbrella card "tomorrow" for imminent rain at night', async () => {
  await renderRain({ now: getTestTime('22:30') });
  expect(screen.getByLabelText('Umbrella: Yes, in 20 minutes')).toBeVisible();
});

it('drops a nowcast that could not be refreshed for over 15 minutes', async () => {
  const { network } = await renderRain();
  act(() => network.setOnline(false));
  await advanceTime(16 * MINUTE_MS);
  expect(screen.queryByLabelText(/^Next two hours/)).toBeNull();
  expect(screen.getByLabelText(/^Umbrella: No/)).toBeVisible();
});
