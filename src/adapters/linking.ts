import { openSettings, openURL } from 'expo-linking';

import type { Linking } from '../types/system';

export const linking: Linking = {
  openSettings,
  // canOpenURL is skipped because it answers false for schemes that the app has not declared.
  async openUrl(url) {
    await openURL(url);
  },
};
