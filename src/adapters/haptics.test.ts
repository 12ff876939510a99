import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test('playSuccess plays the success notification', () => {
  haptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('playSelection plays the selection feedback', () => {
  haptics.playSelection();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
