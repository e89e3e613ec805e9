import { systemClock } from '@copriti/core/time';
import { Appearance } from 'react-native';
import type { Services } from './Services';
import { createDeviceConnectivity } from './connectivity/deviceConnectivity';
import { createDeviceLocator } from './location/deviceLocator';
import type { DeviceStorage } from './openDeviceStorage';
import { deviceDateTimePicker } from './pickers/deviceDateTimePicker';
import { createDeviceReminderScheduler } from './reminders/deviceReminderScheduler';
import { DevicePageView } from './webView/DevicePageView';

/** The services that need a phone. */
export type DeviceAdapters = Omit<
  Services,
  keyof DeviceStorage | 'api' | 'apiUrl' | 'clock' | 'homeWidget' | 'pushGateway'
>;

export function createDeviceAdapters(): DeviceAdapters {
  return {
    appearance: Appearance,
    connectivity: createDeviceConnectivity(),
    dateTimePicker: deviceDateTimePicker,
    locator: createDeviceLocator(),
    reminderScheduler: createDeviceReminderScheduler(systemClock),
    PageView: DevicePageView,
  };
}
