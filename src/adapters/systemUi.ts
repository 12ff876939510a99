import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { ignoreError } from '../domain/errors';
import type { SystemUi } from '../types/system';

/** Call it at module scope: it holds the splash screen until `hideSplashScreen`. */
export function createSystemUi(): SystemUi {
  void preventAutoHideAsync();
  return {
    hideSplashScreen: () => void hide(),
    applyTheme(preference, backgroundColor) {
      Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
      // On Android this rejects while there is no activity, when there is also nothing to colour.
      void setBackgroundColorAsync(backgroundColor).catch(ignoreError);
    },
  };
}
