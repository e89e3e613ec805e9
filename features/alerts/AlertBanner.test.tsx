import type { Alert } from '@copriti/core/alerts';
import { createAlert, createAlertReport, getTestTime } from '@copriti/core/testing';
import { MINUTE_MS, toIsoInstant } from '@copriti/core/time';
import { act, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, renderApp } from '@/test/renderApp';
import { ALERT_COLORS } from '@/theme';

const UNCHECKED_NOTICE = 'Alerts could not be checked';
const FAILED_SOURCE = { isCurrent: false, checkedAt: null };

function serveAlerts(...alerts: Alert[]) {
  return { 'GET /alerts': () => createAlertReport(alerts) };
}

it('shows nothing when all is clear', async () => {
  await renderApp();
  await screen.findByTestId('advice-sentence');
  expect(screen.queryByTestId('alert-banner')).toBeNull();
  expect(screen.queryByText(UNCHECKED_NOTICE)).toBeNull();
});

it('shows an orange alert that is listed after a yellow one, with +1', async () => {
  await renderApp({
    routes: serveAlerts(createAlert({ level: 'yellow', phenomenon: 'flood' }), createAlert()),
  });
  const banner = await screen.findByRole('button', { name: 'Orange alert, thunderstorms, 1 more' });
  expect(banner).toHaveStyle({ backgroundColor: ALERT_COLORS.orange.background });
  expect(screen.getByText('+1')).toBeVisible();
});

it.each([
  [getTestTime('14:00'), 'Orange alert from 14:00, thunderstorms'],
  [getTestTime('00:00', 1), 'Orange alert tomorrow, thunderstorms'],
  [getTestTime('00:00', 2), 'Orange alert Saturday, thunderstorms'],
])('labels an alert that starts at %d as "%s"', async (startTime, name) => {
  const period = { validFrom: toIsoInstant(startTime), validTo: toIsoInstant(getTestTime('23:59', 2)) };
  await renderApp({ routes: serveAlerts(createAlert(period)) });
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

it.each([
  ['meteoalarm', /^Orange alert, /],
  ['dpc', /^Red alert tomorrow, /],
] as const)("with today's orange alert and tomorrow's red one from %s shows %s", async (source, name) => {
  const period = {
    validFrom: toIsoInstant(getTestTime('00:00', 1)),
    validTo: toIsoInstant(getTestTime('23:59', 1)),
  };
  const redAlert = createAlert({ ...period, source, level: 'red' });
  await renderApp({ routes: serveAlerts(redAlert, createAlert()) });
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

it('leads the sentence with an orange alert', async () => {
  await renderApp({ routes: serveAlerts(createAlert()) });
  await screen.findByTestId('alert-banner');
  expect(await screen.findByTestId('advice-sentence')).toHaveTextContent(/orange/i);
});

it.each([
  ['yellow', /^To go out and stay dry.*All day/],
  ['orange', /^To go out and stay dry.*18.*22/],
] as const)('during level %s has the dry window %s', async (level, expectedLabel) => {
  await renderApp({ routes: serveAlerts(createAlert({ level })) });
  await screen.findByTestId('alert-banner');
  expect(await screen.findByLabelText(expectedLabel)).toBeVisible();
});

it('advises staying indoors when an orange alert covers every dry hour', async () => {
  await renderApp({ routes: serveAlerts(createAlert({ validTo: toIsoInstant(getTestTime('23:59')) })) });
  expect(await screen.findByText('Best to stay indoors')).toBeVisible();
});

it('shows the alert when the forecast fails', async () => {
  await renderApp({ routes: { ...serveAlerts(createAlert()), 'GET /forecast': () => undefined } });
  await screen.findByText('Forecast not available');
  expect(await screen.findByTestId('alert-banner')).toBeVisible();
});

it('shows the forecast and a notice when the alert request fails', async () => {
  await renderApp({ routes: { 'GET /alerts': () => undefined } });
  await screen.findByTestId('advice-sentence');
  expect(await screen.findByText(UNCHECKED_NOTICE)).toBeVisible();
});

it.each([
  ['dpc', UNCHECKED_NOTICE],
  ['meteoalarm', 'Wind, snow, heat and fog warnings could not be checked'],
])('shows a notice when the source %s is not current', async (source, expectedNotice) => {
  const report = createAlertReport();
  const sources = { ...report.sources, [source]: FAILED_SOURCE };
  await renderApp({ routes: { 'GET /alerts': () => ({ ...report, sources }) } });
  expect(await screen.findByText(expectedNotice)).toBeVisible();
});

it('does not present a cached report without alerts as all clear', async () => {
  const { network } = await renderApp();
  await screen.findByTestId('advice-sentence');
  act(() => network.setOnline(false));
  expect(await screen.findByText(UNCHECKED_NOTICE)).toBeVisible();
});

it('shows a cached alert offline until it ends', async () => {
  const device = await renderApp({ now: getTestTime('17:59'), routes: serveAlerts(createAlert()) });
  await screen.findByTestId('alert-banner');
  screen.unmount();
  device.network.setOnline(false);
  await launchApp(device);
  expect(await screen.findByTestId('alert-banner')).toBeVisible();

  await advanceTime(2 * MINUTE_MS);
  expect(screen.queryByTestId('alert-banner')).toBeNull();
});
