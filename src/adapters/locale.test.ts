import { getLocales } from 'expo-localization';

import { getLocale } from './locale';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  ['us', 'imperial'],
  ['uk', 'imperial'],
  ['metric', 'metric'],
  [null, 'metric'],
])('measurementSystem=%s gives %s distances', (measurementSystem, expected) => {
  getLocales.mockReturnValue([{ languageTag: 'en', measurementSystem }]);

  expect(getLocale().unitSystem).toBe(expected);
});
