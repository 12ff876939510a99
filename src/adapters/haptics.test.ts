import { Platform } from 'react-native';

import { haptics } from './haptics';

const mockPlayEffect = jest.fn(async (_effect) => {});

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: (type) => mockPlayEffect(type),
  performAndroidHapticsAsync: (type) => mockPlayEffect(type),
  selectionAsync: () => mockPlayEffect('selection'),
}));

test('playSuccess plays a system effect of the platform', () => {
  haptics.playSuccess();

  expect(mockPlayEffect).toHaveBeenLastCalledWith(
    Platform.select({ ios: 'success', android: 'virtual-key' }),
  );
});

test('playSelection plays a system effect of the platform', () => {
  haptics.playSelection();

  expect(mockPlayEffect).toHaveBeenLastCalledWith(
    Platform.select({ ios: 'selection', android: 'clock-tick' }),
  );
});
