import AsyncStorage from '@react-native-async-storage/async-storage';
import { importDatabaseFromAssetAsync } from 'expo-sqlite';
import { openDeviceStorage } from './openDeviceStorage';

jest.mock('@/assets/data/places.db', () => 1);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-sqlite', () => ({
  importDatabaseFromAssetAsync: jest.fn(),
  openDatabaseAsync: () => jest.requireActual('@/test/openSqlJsDatabase').openSqlJsDatabase(),
}));

const importDatabase = jest.mocked(importDatabaseFromAssetAsync);

beforeEach(async () => {
  importDatabase.mockReset();
  await AsyncStorage.clear();
});

it('imports the place catalog on the first launch only', async () => {
  await openDeviceStorage();
  await openDeviceStorage();
  expect(importDatabase).toHaveBeenCalledTimes(1);
});

it('overwrites the place catalog of another version', async () => {
  await AsyncStorage.setItem('placesVersion', 'older');
  await openDeviceStorage();
  expect(importDatabase).toHaveBeenCalledWith('places.db', { assetId: 1, forceOverwrite: true });
});

it('repeats an interrupted import on the next launch', async () => {
  importDatabase.mockRejectedValueOnce(new Error('No space left on device'));
  await expect(openDeviceStorage()).rejects.toThrow('No space');
  await openDeviceStorage();
  expect(importDatabase).toHaveBeenCalledTimes(2);
});
