import { createForecast, createPlace, getTestTime } from '@copriti/core/testing';
import { SECOND_MS } from '@copriti/core/time';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { TestDevice, TestDeviceOptions } from '@/test/createTestDevice';
import { PLACE_IDS } from '@/test/placeIds';
import { advanceTime, launchApp, renderApp } from '@/test/renderApp';
import { listPlans } from './planRepository';

const SATURDAY_RANGE = 'fromDate=2027-04-17&toDate=2027-04-17';

/** Effects run after each `advanceTime`: the first pass stores the outcome, the second schedules reminders. */
async function flushPlanSync() {
  await advanceTime(SECOND_MS);
  await advanceTime(SECOND_MS);
}

async function pressButton(label: string) {
  fireEvent.press(await screen.findByLabelText(label));
  await flushPlanSync();
}

/** Saves laundry on Saturday, whose best hours start at 10:00. */
async function savePlan({
  label = 'Save and remind me',
  placeId = PLACE_IDS.bologna,
  ...options
}: TestDeviceOptions & { label?: string; placeId?: string } = {}) {
  const device = await renderApp({
    initialUrl: `/activity/laundry?placeId=${placeId}&${SATURDAY_RANGE}`,
    ...options,
  });
  await pressButton(label);
  return { device, ...device.services, ...device.services.reminderScheduler };
}

async function restartApp(
  device: TestDevice,
  { url = '/', now = Date.now(), whileClosed = (): unknown => undefined },
) {
  screen.unmount();
  await whileClosed();
  jest.setSystemTime(now);
  await launchApp(device, url);
  await flushPlanSync();
}

it('schedules a reminder without a verdict, an hour before the best start', async () => {
  const { listReminders } = await savePlan();
  expect(listReminders()).toEqual([
    {
      planId: 1,
      time: getTestTime('09:00', 2),
      title: 'Laundry',
      body: 'We said 10:00, love. Come and check the weather before you go.',
      isSilent: false,
    },
  ]);
  expect(screen.getByText('Saturday at 09:00')).toBeOnTheScreen();
});

it('saves without a reminder and without asking for permission', async () => {
  const { database, pushGateway, listReminders } = await savePlan({ label: 'Save without a reminder' });
  expect(await listPlans(database)).toMatchObject([{ reminder: false, verdict: 'good' }]);
  expect(await pushGateway.getPermission()).toBe('requestable');
  expect(listReminders()).toEqual([]);
});

it('saves the plan and explains when permission is denied', async () => {
  const { database, listReminders } = await savePlan({ pushPermission: 'denied' });
  expect(screen.getByText('Your plan is saved all the same')).toBeOnTheScreen();
  expect(await listPlans(database)).toHaveLength(1);
  expect(listReminders()).toEqual([]);
});

it('schedules the reminder once permission is granted in the system settings', async () => {
  const { device, pushGateway, listReminders } = await savePlan({ pushPermission: 'denied' });
  await restartApp(device, { whileClosed: () => pushGateway.setPermission('granted') });
  expect(listReminders()).toHaveLength(1);
});

it.each([
  { rainEndHour: 13, verdict: 'good', expectedTimes: [getTestTime('12:00', 2)] },
  { rainEndHour: 24, verdict: 'no', expectedTimes: [] },
])(
  'follows a new forecast with rain until $rainEndHour:00',
  async ({ rainEndHour, verdict, expectedTimes }) => {
    const { device, database, listReminders } = await savePlan();
    device.network.routes['GET /forecast'] = () =>
      createForecast({ overrideHour: ({ hourOfDay }) => ({ precipProb: hourOfDay < rainEndHour ? 80 : 0 }) });
    jest.setSystemTime(getTestTime('09:00'));
    act(() => device.network.setOnline(false));
    act(() => device.network.setOnline(true));
    await flushPlanSync();
    expect(await listPlans(database)).toMatchObject([{ verdict }]);
    expect(listReminders().map((reminder) => reminder.time)).toEqual(expectedTimes);
  },
);

it('rewords the reminder when the language changes', async () => {
  const { settingsStore, listReminders } = await savePlan();
  await act(() => settingsStore.updateSettings({ language: 'it' }));
  expect(listReminders()).toMatchObject([{ title: 'Stendere il bucato' }]);
});

it.each(['Reminder', 'Delete plan: Laundry'])('cancels the reminder offline on "%s"', async (label) => {
  const { device, listReminders } = await savePlan();
  act(() => device.network.setOnline(false));
  await pressButton(label);
  expect(listReminders()).toEqual([]);
});

it("deletes a saved place's plans and reminders with it", async () => {
  const { device, database, listReminders } = await savePlan({
    placeIds: [PLACE_IDS.roma, PLACE_IDS.bologna],
  });
  await restartApp(device, { url: '/places' });
  for (const label of ['Edit', 'Delete Bologna', 'Delete']) await pressButton(label);
  expect(await listPlans(database)).toEqual([]);
  expect(listReminders()).toEqual([]);
});

it('saves a plan for the follow-me entry under its town', async () => {
  const position = { lat: 44.65, lon: 10.93 };
  const currentPlace = createPlace({ id: 'current', kind: 'current', name: 'Modena', ...position });
  const { database } = await savePlan({
    placeId: 'current',
    position,
    settings: { followMe: true, currentPlace },
  });
  expect(await listPlans(database)).toMatchObject([{ placeId: PLACE_IDS.modena }]);
});

it('opens the plan whose reminder launched the app', async () => {
  const { device, fireTap } = await savePlan();
  await restartApp(device, { now: getTestTime('09:05', 2), whileClosed: () => fireTap(1) });
  expect(await screen.findByText('I’ve already reminded you')).toBeOnTheScreen();
});

it('lists a plan with its place, time and verdict', async () => {
  await restartApp((await savePlan()).device, { url: '/saved-plans' });
  expect(
    await screen.findByLabelText(/^Laundry, Bologna · Saturday at 10:00\swith a reminder, Good/),
  ).toBeOnTheScreen();
});

it('says when the listed verdicts come from an old forecast', async () => {
  const { device } = await savePlan();
  const whileClosed = () => device.network.setOnline(false);
  await restartApp(device, { url: '/saved-plans', now: getTestTime('08:00', 1), whileClosed });
  expect(await screen.findByText(/^Old data · /)).toBeOnTheScreen();
});

it('marks an ended plan and gives it no verdict', async () => {
  await restartApp((await savePlan()).device, { url: '/saved-plans', now: getTestTime('08:00', 3) });
  expect(await screen.findByLabelText('Laundry, Bologna · ended 17 April')).toBeOnTheScreen();
});
