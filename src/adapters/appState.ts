import { AppState as NativeAppState, type AppStateStatus } from 'react-native';

import type { AppState, AppStatus } from '../types/system';

// iOS also reports `unknown` and `extension`.
function parseStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const appState: AppState = {
  getStatus: () => parseStatus(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (status) =>
      listener(parseStatus(status)),
    );
    return () => subscription.remove();
  },
};
