import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceReminderScheduler } from './deviceReminderScheduler';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'plan-1' }, { identifier: 'plan-2' }],
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const NOW = 1000;
const REMINDER = { planId: 1, time: NOW + 1, title: 'Title', body: 'Body', isSilent: false };
const scheduler = createDeviceReminderScheduler({ getTime: () => NOW });

beforeEach(() => jest.clearAllMocks());

it('schedules a dated notification that carries planId', async () => {
  await scheduler.replaceReminders([REMINDER], 'Plans');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'plan-1',
    content: { title: 'Title', body: 'Body', sound: true, data: { planId: 1 } },
    trigger: { type: 'date', date: NOW + 1, channelId: 'planReminder' },
  });
});

it('cancels unlisted notifications and leaves a due one untouched', async () => {
  await scheduler.replaceReminders([{ ...REMINDER, time: NOW }], 'Plans');
  expect(jest.mocked(Notifications.cancelScheduledNotificationAsync).mock.calls).toEqual([['plan-2']]);
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('names its Android channel', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await scheduler.replaceReminders([], 'Promemoria');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'planReminder',
    expect.objectContaining({ name: 'Promemoria' }),
  );
});

it.each([
  [{ planId: 7 }, [[7]]],
  [{ kind: 'rainSoon', placeId: '037006' }, []],
])('reports a launch tap with data %j as %j', (data, expectedCalls) => {
  const handler = jest.fn();
  (Notifications.getLastNotificationResponse as jest.Mock).mockReturnValue({
    notification: { request: { content: { data } } },
  });
  scheduler.onTap(handler);
  expect(handler.mock.calls).toEqual(expectedCalls);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(expectedCalls.length);
});
