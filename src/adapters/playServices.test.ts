import * as Location from 'expo-location';

import { hasPlayServices } from './playServices';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const LOCATION_OBJECT = { coords: { latitude: 38.7, longitude: -9.1 } };

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
});

afterEach(() => jest.useRealTimers());

test('a last known position proves Play services without a new request', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(LOCATION_OBJECT);

  expect(await hasPlayServices()).toBe(true);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('the position request uses the least power and shows no dialog', async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(LOCATION_OBJECT);

  await hasPlayServices();

  expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.Lowest,
    mayShowUserSettingsDialog: false,
  });
});

test('an unavailable location API means that Play services are missing', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(
    new Error(
      'Location request has been rejected: 17: API: LocationServices.API is not available on this device.',
    ),
  );

  expect(await hasPlayServices()).toBe(false);
});

test('any other rejection does not count as missing Play services', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable.'));

  expect(await hasPlayServices()).toBe(true);
});

test('a request that waits for a signal does not count as missing Play services', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

  const result = hasPlayServices();
  await jest.runOnlyPendingTimersAsync();

  expect(await result).toBe(true);
});
