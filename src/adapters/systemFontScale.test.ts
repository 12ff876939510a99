import { Dimensions } from 'react-native';

import { systemFontScale } from './systemFontScale';

test('a listener reads the new scale after a system change', () => {
  const scales = [];
  systemFontScale.subscribe(() => scales.push(systemFontScale.getScale()));

  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1.3 } });

  expect(scales).toEqual([1.3]);
});
