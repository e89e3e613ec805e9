import { MINUTE_MS, SECOND_MS } from '@copriti/core/time';
import Geolocation from '@react-native-community/geolocation';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import type { Locator, PositionResult } from './Locator';

const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 15 * SECOND_MS,
  // Android's default accepts a cached position of any age.
  maximumAge: 2 * MINUTE_MS,
  // With its default of 100 m, a running iOS location manager reports nothing until the phone moves.
  distanceFilter: 0,
};

type PlatformLocator = Omit<Locator, 'openSystemSettings'>;

function readPosition(): Promise<PositionResult> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      POSITION_OPTIONS,
    );
  });
}

/**
 * The library would request fine location before every fix, and without that request it reports a missing
 * permission as POSITION_UNAVAILABLE. So permissions go through `PermissionsAndroid`.
 */
function createAndroidLocator(): PlatformLocator {
  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });
  return {
    requestPermission: async () => (await PermissionsAndroid.request(COARSE_LOCATION)) === 'granted',
    getPosition: async () => ((await PermissionsAndroid.check(COARSE_LOCATION)) ? readPosition() : 'denied'),
  };
}

/** `requestAuthorization` calls back only when the status changes, so a fix reveals an earlier decision. */
function requestIosPermission(): Promise<boolean> {
  return new Promise((resolve) => {
    Geolocation.requestAuthorization(
      () => resolve(true),
      () => resolve(false),
    );
    void readPosition().then((result) => {
      const isPromptOpen = result === 'unavailable' && AppState.currentState === 'inactive';
      if (!isPromptOpen) resolve(result !== 'denied');
    });
  });
}

/**
 * iOS also mounts the app for the widget's background task. There Core Location refuses a fix with the same
 * error as for a revoked permission.
 */
async function readForegroundPosition(): Promise<PositionResult> {
  const isInBackground = (): boolean => AppState.currentState === 'background';
  if (isInBackground()) return 'unavailable';
  const result = await readPosition();
  return result === 'denied' && isInBackground() ? 'unavailable' : result;
}

/** Each fix may prompt, because after "Allow Once" expires it would otherwise time out for ever. */
function createIosLocator(): PlatformLocator {
  Geolocation.setRNConfiguration({ skipPermissionRequests: false, authorizationLevel: 'whenInUse' });
  return { requestPermission: requestIosPermission, getPosition: readForegroundPosition };
}

export function createDeviceLocator(): Locator {
  return {
    ...(Platform.OS === 'android' ? createAndroidLocator() : createIosLocator()),
    openSystemSettings: () => Linking.openSettings(),
  };
}
