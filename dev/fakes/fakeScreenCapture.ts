import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ScreenCapture } from '../../src/types/screenCapture';

export interface FakeScreenCapture extends ScreenCapture {
  state: StoreApi<{ isProtected: boolean }>;
}

export function createFakeScreenCapture(): FakeScreenCapture {
  const state = createStore(() => ({ isProtected: false }));
  return {
    state,
    enableProtection: async () => state.setState({ isProtected: true }),
    disableProtection: async () => state.setState({ isProtected: false }),
  };
}
