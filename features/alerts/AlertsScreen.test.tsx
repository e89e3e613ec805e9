import type { Alert } from '@copriti/core/alerts';
import { createAlert, createAlertReport, getTestTime } from '@copriti/core/testing';
import { toIsoInstant } from '@copriti/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Settings } from '@/services/settings/settings';
import { PLACE_IDS } from '@/test/placeIds';
import { advanceTime, renderApp } from '@/test/renderApp';

const ALERTS_URL = `/place/${PLACE_IDS.bologna}/alerts`;
const WIND_WARNING = createAlert({
  source: 'meteoalarm',
  phenomenon: 'wind',
  level: 'yellow',
  text: 'Vento forte',
  englishText: 'Strong wind',
});

function renderAlerts(alerts: Alert[], settings: Partial<Settings> = {}) {
  return renderApp({
    initialUrl: ALERTS_URL,
    settings,
    routes: { 'GET /alerts': () => createAlertReport(alerts) },
  });
}

it('shows every detail of a single alert', async () => {
  await renderAlerts([createAlert({ note: 'Nota regionale' })]);
  const expectedTexts = [
    'Orange alert',
    'Thunderstorms',
    'Today from 06:00 to 18:00',
    'Collina bolognese',
    'Italian Civil Protection Department',
    '15 April at 05:30',
    'Testo ufficiale',
    'Nota regionale',
    /second of three levels/,
    /At the first thunder/,
  ];
  for (const text of expectedTexts) expect(await screen.findByText(text)).toBeVisible();
});

it('names both days of a window that crosses midnight', async () => {
  await renderAlerts([createAlert({ validTo: toIsoInstant(getTestTime('01:59', 1)) })]);
  expect(await screen.findByText('From 06:00 today to 01:59 tomorrow')).toBeVisible();
});

it('opens each of several alerts', async () => {
  await renderAlerts([WIND_WARNING, createAlert()]);
  fireEvent.press(await screen.findByRole('button', { name: /^Orange alert/ }));
  fireEvent.press(screen.getByRole('button', { name: /^Yellow warning/ }));
  expect(screen.getByText('Testo ufficiale')).toBeVisible();
  expect(screen.getByText('Strong wind')).toBeVisible();
});

it("labels a regional warning and meets MeteoAlarm's terms", async () => {
  await renderAlerts([WIND_WARNING]);
  expect(await screen.findByText(/not a civil protection alert/)).toBeVisible();
  expect(screen.getByText('Aeronautica Militare weather service')).toBeVisible();
  expect(screen.getByRole('link', { name: 'Open www.meteoalarm.org' })).toBeVisible();
  expect(screen.getByText(/^Time delays between this website/)).toBeVisible();
});

it("shows a warning's Italian text in Italian", async () => {
  await renderAlerts([WIND_WARNING], { language: 'it' });
  expect(await screen.findByText('Vento forte')).toBeVisible();
});

it('says "No alerts" only after a successful check', async () => {
  const { network } = await renderApp({ initialUrl: ALERTS_URL, routes: { 'GET /alerts': () => undefined } });
  expect(await screen.findByText('Alerts could not be checked')).toBeVisible();

  network.routes['GET /alerts'] = () => createAlertReport();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('No alerts')).toBeVisible();
});

it('opens from a push without showing an earlier report as all clear', async () => {
  const { network, services } = await renderApp();
  await screen.findByTestId('advice-sentence');
  network.routes['GET /alerts'] = () =>
    new Promise((resolve) => setTimeout(resolve, 2000, createAlertReport([createAlert()])));

  await act(async () => services.pushGateway.fireTap({ kind: 'alert', placeId: PLACE_IDS.bologna }));
  await advanceTime(1000);
  expect(screen.queryByText('No alerts')).toBeNull();

  await advanceTime(1000);
  expect(await screen.findByText('Testo ufficiale')).toBeVisible();
});
