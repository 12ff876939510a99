import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const LOCATION_OBJECT = { coords: { latitude: 38.7, longitude: -9.1, accuracy: 35 } };

test.each([
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
  [{ ios: { accuracy: 'full' } }, true],
  [{ ios: { accuracy: 'reduced' } }, false],
])('a granted permission with %j has isPrecise=%s', async (details, isPrecise) => {
  const response = { granted: true, canAskAgain: true, ...details };
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.getForegroundPermission()).toMatchObject({ isGranted: true, isPrecise });
});

test('requestForegroundPermission reports a refusal', async () => {
  const response = { granted: false, canAskAgain: false, android: { accuracy: 'none' } };
  Location.requestForegroundPermissionsAsync.mockResolvedValue(response);

  expect(await location.requestForegroundPermission()).toEqual({
    isGranted: false,
    isPrecise: false,
  });
});

test('getLastKnownPosition passes maxAgeMs and converts the coordinates', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(LOCATION_OBJECT);

  const position = await location.getLastKnownPosition(5000);

  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 5000 });
  expect(position).toEqual({ lat: 38.7, lng: -9.1, accuracyM: 35 });
});

test('getLastKnownPosition returns null when the system has no position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);

  expect(await location.getLastKnownPosition(5000)).toBeNull();
});

test.each([
  ['balanced', Location.Accuracy.Balanced],
  ['high', Location.Accuracy.High],
])(
  'getCurrentPosition requests %s accuracy without the settings dialog',
  async (name, accuracy) => {
    Location.getCurrentPositionAsync.mockResolvedValue(LOCATION_OBJECT);

    await location.getCurrentPosition(name);

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({
      accuracy,
      mayShowUserSettingsDialog: false,
    });
  },
);
