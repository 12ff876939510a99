import { preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { createSystemUi } from './systemUi';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

test('creating the adapter holds the splash screen', () => {
  createSystemUi();

  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test('applyTheme colours the root view', () => {
  createSystemUi().applyTheme('dark', '#131211');

  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#131211');
});

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('the %s preference sets the native scheme to %s', (preference, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createSystemUi().applyTheme(preference, '#131211');

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
