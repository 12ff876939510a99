import { AppState } from 'react-native';

import { appState } from './appState';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['unknown', 'inactive'],
])('the native status %s is emitted as %s', (nativeStatus, expected) => {
  const listener = jest.fn();
  appState.subscribe(listener);
  const [, nativeListener] = AppState.addEventListener.mock.lastCall;

  nativeListener(nativeStatus);

  expect(listener).toHaveBeenCalledWith(expected);
});
