import { ANDROID_CHANNEL_IDS } from '@copriti/core/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { STRINGS } from '@/locales/createI18n';
import { createFakeNetwork } from '@/test/createFakeNetwork';
import { createDevicePushGateway } from './devicePushGateway';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocks = Notifications as unknown as Record<keyof typeof Notifications, jest.Mock>;
const PUSH_DATA = { kind: 'rainSoon', placeId: '037006' };

const createGateway = () => createDevicePushGateway(createFakeNetwork().api);
const createNotification = (data: unknown) => ({
  request: { content: { title: 'Title', body: 'Body', data } },
});

function launchByTap(data: unknown) {
  const handler = jest.fn();
  mocks.getLastNotificationResponse.mockReturnValue({ notification: createNotification(data) });
  createGateway().onTap(handler);
  return handler;
}

beforeEach(() => jest.resetAllMocks());

it.each([
  { status: 'granted', canAskAgain: true, expected: 'granted' },
  { status: 'undetermined', canAskAgain: true, expected: 'requestable' },
  { status: 'denied', canAskAgain: true, expected: 'requestable' },
  { status: 'denied', canAskAgain: false, expected: 'denied' },
])('maps $status with canAskAgain = $canAskAgain to $expected', async ({ expected, ...response }) => {
  mocks.getPermissionsAsync.mockResolvedValue(response);
  expect(await createGateway().getPermission()).toBe(expected);
});

it('returns the device token and its platform', async () => {
  mocks.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'abc' });
  expect(await createGateway().register()).toEqual({ pushToken: 'abc', platform: 'ios' });
});

it('rejects when the token request never settles', async () => {
  jest.useFakeTimers();
  mocks.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));
  const registration = createGateway().register();
  jest.runAllTimers();
  await expect(registration).rejects.toThrow('No device token');
});

it('reports a token event only when the token has changed', () => {
  const handler = jest.fn();
  createGateway().onTokenChange(handler);
  for (const data of ['first', 'first', 'second']) mocks.addPushTokenListener.mock.lastCall[0]({ data });
  expect(handler.mock.calls).toEqual([['second']]);
});

it('reports and clears the tap that launched the app', () => {
  expect(launchByTap(PUSH_DATA)).toHaveBeenCalledWith(PUSH_DATA);
  expect(mocks.clearLastNotificationResponse).toHaveBeenCalled();
});

it.each([
  null,
  'text',
  { kind: 'rainSoon' },
  { ...PUSH_DATA, kind: 'hail' },
  { ...PUSH_DATA, placeId: '../x' },
])('ignores a tap with the data %j', (data) => {
  expect(launchByTap(data)).not.toHaveBeenCalled();
  expect(mocks.clearLastNotificationResponse).not.toHaveBeenCalled();
});

it('leaves the system banner to notifications that the app does not show', async () => {
  createGateway();
  const [{ handleNotification }] = mocks.setNotificationHandler.mock.lastCall;
  expect(await handleNotification(createNotification(PUSH_DATA))).toMatchObject({ shouldShowBanner: false });
  expect(await handleNotification(createNotification({}))).toMatchObject({ shouldShowBanner: true });
});

it('creates every Android channel, the silent one with low importance', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await createGateway().setChannels(STRINGS.it.notifications.channels);
  const channels = Object.fromEntries(mocks.setNotificationChannelAsync.mock.calls);
  expect(Object.keys(channels)).toEqual(ANDROID_CHANNEL_IDS);
  expect(channels.silent.importance).toBe(Notifications.AndroidImportance.LOW);
});
