import { Dimensions } from 'react-native';

import type { SystemFontScale } from '../types/system';

export const systemFontScale: SystemFontScale = {
  getScale: () => Dimensions.get('window').fontScale,
  subscribe(listener) {
    const subscription = Dimensions.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
