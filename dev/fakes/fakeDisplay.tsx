import { useState, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { SystemFontScale } from '../../src/types/system';

const PHONE_SIZE = { width: 390, height: 844 };

const INSETS = {
  none: { top: 0, right: 0, bottom: 0, left: 0 },
  notch: { top: 47, right: 0, bottom: 34, left: 0 },
};

interface FakeDisplayState {
  systemFontScale: number;
  insets: keyof typeof INSETS;
}

export interface FakeDisplay {
  /** Tests and the dev panel control the fake through this store. */
  state: StoreApi<FakeDisplayState>;
  systemFontScale: SystemFontScale;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}

export function createFakeDisplay(): FakeDisplay {
  const state = createStore<FakeDisplayState>(() => ({ systemFontScale: 1, insets: 'none' }));

  function SafeAreaProvider({ children }: PropsWithChildren): ReactNode {
    const insets = useStore(state, (display) => INSETS[display.insets]);
    const [frame, setFrame] = useState({ x: 0, y: 0, ...PHONE_SIZE });
    return (
      <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </View>
    );
  }

  return {
    state,
    SafeAreaProvider,
    systemFontScale: {
      getScale: () => state.getState().systemFontScale,
      subscribe: state.subscribe,
    },
  };
}
