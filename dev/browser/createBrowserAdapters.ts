import type { DeviceAdapters } from '@/services/createDeviceAdapters';
import { createFakeLocator } from '../createFakeLocator';
import { createFakeReminderScheduler } from '../createFakeReminderScheduler';
import { getDevOptions } from '../devOptions';
import { textDateTimePicker } from '../textDateTimePicker';
import { IframePageView } from './IframePageView';
import { browserConnectivity } from './browserConnectivity';
import { emulateFontScale } from './emulateFontScale';

export function createBrowserAdapters(): DeviceAdapters {
  emulateFontScale();
  return {
    appearance: { setColorScheme: () => {} },
    connectivity: browserConnectivity,
    dateTimePicker: textDateTimePicker,
    locator: createFakeLocator(getDevOptions().position),
    reminderScheduler: createFakeReminderScheduler(),
    PageView: IframePageView,
  };
}
