import type { DeviceAdapters } from '@/services/createDeviceAdapters';
import { textDateTimePicker } from '../textDateTimePicker';
import { browserConnectivity } from './browserConnectivity';

export function createBrowserAdapters(): DeviceAdapters {
  return {
    connectivity: browserConnectivity,
    dateTimePicker: textDateTimePicker,
  };
}
