import type { Services } from './Services';
import { createDeviceConnectivity } from './connectivity/deviceConnectivity';
import type { DeviceStorage } from './openDeviceStorage';
import { deviceDateTimePicker } from './pickers/deviceDateTimePicker';

/** The services that need a phone. */
export type DeviceAdapters = Omit<Services, keyof DeviceStorage | 'api' | 'clock' | 'pushGateway'>;

export function createDeviceAdapters(): DeviceAdapters {
  return {
    connectivity: createDeviceConnectivity(),
    dateTimePicker: deviceDateTimePicker,
  };
}
