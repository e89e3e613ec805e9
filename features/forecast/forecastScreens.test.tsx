import { createForecast, getTestTime } from '@copriti/core/testing';
import { MINUTE_MS } from '@copriti/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { PLACE_IDS } from '@/test/placeIds';
import { advanceTime, renderApp } from '@/test/renderApp';

const HOURS_URL = `/place/${PLACE_IDS.bologna}/hours`;
const WEEK_URL = `/place/${PLACE_IDS.bologna}/week`;

describe('Hourly', () => {
  it('gives a row one label with hour, sky, temperature, rain and wind', async () => {
    await renderApp({ initialUrl: HOURS_URL, now: getTestTime('15:00') });
    expect(
      await screen.findByLabelText(
        /^15:00, clear, 17°, feels like 16°, 0% chance of rain, 0 mm, wind 8\skm\/h, gusts 15\skm\/h\./,
      ),
    ).toBeOnTheScreen();
  });

  it('uses imperial units when they are set', async () => {
    await renderApp({ initialUrl: HOURS_URL, settings: { units: 'imperial' } });
    expect(await screen.findByLabelText(/^08:00, clear, 63°.*wind 5\smph/)).toBeOnTheScreen();
  });

  it('ignores a malformed date parameter', async () => {
    await renderApp({ initialUrl: `${HOURS_URL}?date=soon` });
    expect(await screen.findByText('Today, Thursday 15 April')).toBeOnTheScreen();
  });
});

describe('Week', () => {
  it("opens a day's own hours", async () => {
    await renderApp({ initialUrl: WEEK_URL });
    fireEvent.press(await screen.findByRole('button', { name: /^Tuesday/ }));
    expect(await screen.findByText('Tuesday 20 April')).toBeOnTheScreen();
  });

  it('explains the reliability badge', async () => {
    await renderApp({ initialUrl: WEEK_URL });
    fireEvent.press((await screen.findAllByRole('button', { name: 'High reliability' }))[0]!);
    expect(await screen.findByText(/models agree/)).toBeOnTheScreen();
  });

  it('starts on Saturday at 2027-01-08T23:30Z', async () => {
    await renderApp({
      initialUrl: WEEK_URL,
      now: Date.parse('2027-01-08T23:30Z'),
      routes: { 'GET /forecast': () => createForecast({ date: '2027-01-08' }) },
    });
    fireEvent.press(await screen.findByRole('button', { name: /^Today, clear/ }));
    expect(await screen.findByText('Today, Saturday 9 January')).toBeOnTheScreen();
  });

  it('drops the past day at midnight while it is open', async () => {
    await renderApp({ initialUrl: WEEK_URL, now: getTestTime('23:59') });
    await screen.findAllByTestId('week-row');
    await advanceTime(MINUTE_MS);
    expect(screen.getAllByTestId('week-row')).toHaveLength(6);
  });
});
