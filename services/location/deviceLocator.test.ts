import Geolocation from '@react-native-community/geolocation';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { createDeviceLocator } from './deviceLocator';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

const geolocation = jest.mocked(Geolocation);
const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

function stubPosition(latitude: number, longitude: number) {
  const details = { accuracy: 2000, altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude, longitude, ...details }, timestamp: 0 }),
  );
}

function stubPositionError(code: number) {
  geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.({ code, message: '', ...ERROR_CODES }),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  AppState.currentState = 'active';
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('returns a position with coarse location granted and fine denied', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async (name) => name.includes('COARSE'));
    stubPosition(44.65, 10.93);
    expect(await createDeviceLocator().getPosition()).toEqual({ lat: 44.65, lon: 10.93 });
  });

  it('reports a revoked permission as denied', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    stubPositionError(ERROR_CODES.POSITION_UNAVAILABLE);
    expect(await createDeviceLocator().getPosition()).toBe('denied');
  });

  it('treats never_ask_again as a refusal', async () => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
    expect(await createDeviceLocator().requestPermission()).toBe(false);
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('detects an earlier grant without an authorization callback', async () => {
    stubPosition(44.65, 10.93);
    expect(await createDeviceLocator().requestPermission()).toBe(true);
  });

  it('detects an earlier refusal without an authorization callback', async () => {
    stubPositionError(ERROR_CODES.PERMISSION_DENIED);
    expect(await createDeviceLocator().requestPermission()).toBe(false);
  });

  it('waits for a prompt that stays open past the timeout', async () => {
    AppState.currentState = 'inactive';
    stubPositionError(ERROR_CODES.TIMEOUT);
    geolocation.requestAuthorization.mockImplementationOnce((_onSuccess, onError) => {
      setTimeout(() => onError?.({ code: ERROR_CODES.PERMISSION_DENIED, message: '', ...ERROR_CODES }));
    });
    expect(await createDeviceLocator().requestPermission()).toBe(false);
  });

  it('takes no fix in the background', async () => {
    AppState.currentState = 'background';
    stubPosition(44.65, 10.93);
    expect(await createDeviceLocator().getPosition()).toBe('unavailable');
  });

  it('reports a refusal that arrives in the background as unavailable', async () => {
    stubPositionError(ERROR_CODES.PERMISSION_DENIED);
    const resultPromise = createDeviceLocator().getPosition();
    AppState.currentState = 'background';
    expect(await resultPromise).toBe('unavailable');
  });

  it('reports a timeout as unavailable', async () => {
    stubPositionError(ERROR_CODES.TIMEOUT);
    expect(await createDeviceLocator().getPosition()).toBe('unavailable');
  });
});
