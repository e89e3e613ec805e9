import { createAlert, createAlertReport, createForecast, getTestTime } from '@copriti/core/testing';
import { toIsoInstant } from '@copriti/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import type { TestDeviceOptions } from '@/test/createTestDevice';
import { PLACE_IDS } from '@/test/placeIds';
import { renderApp } from '@/test/renderApp';

function renderLaundryPlan(parameters = '', options: TestDeviceOptions = {}) {
  const forecast = createForecast({
    overrideHour: ({ dayIndex }) => ({ precipProb: dayIndex < 2 ? 80 : 0 }),
  });
  return renderApp({
    initialUrl: `/activity/laundry?placeId=${PLACE_IDS.bologna}${parameters}`,
    ...options,
    routes: { 'GET /forecast': () => forecast, ...options.routes },
  });
}

it('shows the first good day of the week with its best hours', async () => {
  await renderLaundryPlan();
  expect(await screen.findByTestId('plan-headline')).toHaveTextContent(/GoodSaturday, 10:00–16:00/);
});

it("labels each day's bar with its good hours", async () => {
  await renderLaundryPlan();
  expect(await screen.findByLabelText('Friday: no good hours')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sunday: 7:00 to 20:00')).toBeOnTheScreen();
});

it('leads from a no to the next day that works', async () => {
  await renderLaundryPlan('&toDate=2027-04-16');
  fireEvent.press(await screen.findByLabelText('Show me Saturday'));
  expect(screen.getByTestId('plan-headline')).toHaveTextContent(/GoodSaturday/);
});

it('moves toDate when a later fromDate is picked', async () => {
  await renderLaundryPlan('&toDate=2027-04-16');
  fireEvent.press(await screen.findByLabelText('From, Today'));
  fireEvent.changeText(screen.getByTestId('date-time-picker'), '2027-04-19');
  fireEvent.press(screen.getByLabelText('Done'));
  expect(screen.getByLabelText('Until, Monday')).toBeOnTheScreen();
});

it('changes the place and keeps the dates', async () => {
  await renderLaundryPlan('&toDate=2027-04-18', { placeIds: [PLACE_IDS.bologna, PLACE_IDS.roma] });
  fireEvent.press(await screen.findByLabelText('Where, Bologna'));
  fireEvent.press(screen.getByLabelText(/^Roma/));
  expect(await screen.findByLabelText('Where, Roma')).toBeOnTheScreen();
  expect(screen.getByLabelText('Until, Sunday')).toBeOnTheScreen();
});

it.each(['&fromDate=0001-01-01&toDate=9999-12-31', '&fromDate=soon&toDate=2027-02-31'])(
  'reads %s as the whole week',
  async (parameters) => {
    await renderLaundryPlan(parameters);
    expect(await screen.findByLabelText('From, Today')).toBeOnTheScreen();
    expect(screen.getByLabelText('Until, Wednesday')).toBeOnTheScreen();
  },
);

it('shows the alert that rules the plan out', async () => {
  await renderLaundryPlan('&toDate=2027-04-15', {
    routes: {
      'GET /forecast': () => createForecast(),
      'GET /alerts': () => createAlertReport([createAlert()]),
    },
  });
  expect(await screen.findByTestId('alert-banner')).toBeOnTheScreen();
  expect(screen.getByTestId('plan-sentence')).toHaveTextContent(/^There’s a serious warning/);
});

it('says when the requested days have passed', async () => {
  await renderLaundryPlan('&fromDate=2027-04-10&toDate=2027-04-10');
  expect(await screen.findByText(/^Those days have passed/)).toBeOnTheScreen();
});

it('shows the list for an unknown activityKey', async () => {
  await renderApp({ initialUrl: `/activity/constructor?placeId=${PLACE_IDS.bologna}` });
  expect(await screen.findByText('Today in Bologna')).toBeOnTheScreen();
});

it('keeps the place control when the forecast fails', async () => {
  await renderLaundryPlan('', { routes: { 'GET /forecast': () => undefined } });
  expect(await screen.findByText('Forecast not available')).toBeOnTheScreen();
  expect(screen.getByLabelText('Where, Bologna')).toBeOnTheScreen();
});

it('judges skiing at a chosen ski area', async () => {
  const getForecast = ({ url }: Request) => {
    const isHigh = Number(new URL(url).searchParams.get('elevationM')) > 1500;
    return createForecast({ overrideHour: () => (isHigh ? { tempC: -3, snowDepthM: 1 } : {}) });
  };
  await renderApp({
    initialUrl: `/activity/skiing?placeId=${PLACE_IDS.bologna}`,
    placeIds: [PLACE_IDS.bologna, 'ski-livigno'],
    routes: { 'GET /forecast': getForecast },
  });
  fireEvent.press(await screen.findByLabelText('Where, Bologna'));
  fireEvent.press(await screen.findByLabelText(/^Livigno/));
  expect(await screen.findByText('Good')).toBeOnTheScreen();
});

it('offers nearby ski areas as the place for skiing', async () => {
  await renderApp({ initialUrl: `/activity/skiing?placeId=${PLACE_IDS.bologna}` });
  fireEvent.press(await screen.findByLabelText('Where, Bologna'));
  expect(await screen.findByLabelText(/^Corno alle Scale/)).toBeOnTheScreen();
});

it('starts from tonight for stargazing after midnight', async () => {
  await renderApp({
    initialUrl: `/activity/stargazing?placeId=${PLACE_IDS.bologna}`,
    now: getTestTime('00:30'),
  });
  expect(await screen.findByLabelText('From, Tonight')).toBeOnTheScreen();
});

it.each([
  { dayOffset: 0, expectedCount: 0 },
  { dayOffset: 2, expectedCount: 1 },
])(
  'shows $expectedCount banners beside Saturday for an alert that ends in $dayOffset days',
  async ({ dayOffset, expectedCount }) => {
    const alert = createAlert({ level: 'yellow', validTo: toIsoInstant(getTestTime('18:00', dayOffset)) });
    await renderLaundryPlan('', { routes: { 'GET /alerts': () => createAlertReport([alert]) } });
    await screen.findByTestId('plan-headline');
    expect(screen.queryAllByTestId('alert-banner')).toHaveLength(expectedCount);
  },
);
