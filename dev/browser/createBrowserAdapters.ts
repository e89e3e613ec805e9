import type { DeviceAdapters } from '@/services/createDeviceAdapters';
import { browserConnectivity } from './browserConnectivity';

export function createBrowserAdapters(): DeviceAdapters {
  return {
    connectivity: browserConnectivity,
  };
}
