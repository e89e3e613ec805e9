import { systemClock } from '@copriti/core/time';
import type { Services } from './Services';
import { createApiClient } from './api/apiClient';
import { createDeviceAdapters } from './createDeviceAdapters';
import { openDeviceStorage } from './openDeviceStorage';
import { createDevicePushGateway } from './push/devicePushGateway';
import type { HomeWidget } from './widget/HomeWidget';

export async function createDeviceServices(homeWidget: HomeWidget): Promise<Services> {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');

  const api = createApiClient(apiUrl, fetch);
  return {
    ...(await openDeviceStorage()),
    ...createDeviceAdapters(),
    api,
    apiUrl,
    clock: systemClock,
    homeWidget,
    pushGateway: createDevicePushGateway(api),
  };
}
