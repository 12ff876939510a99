import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type FocusEvent } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { BeneathLockContext } from '../../hooks/useIsBeneathLock';
import { useTheme } from '../../hooks/useTheme';
import { AppSwitcherCover } from './AppSwitcherCover';
import { LockScreen } from './LockScreen';

/** Hides `children` while the app is locked. They stay mounted, so no input is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const isLocked = useAppStore('lock', (state) => state.isLocked);
  const isCovered = useAppStore('lock', (state) => state.isEnabled && state.isAppHidden);
  const startMonitoring = useAppStore('lock', (state) => state.startMonitoring);

  useEffect(() => startMonitoring(), [startMonitoring]);

  return (
    <View style={styles.layer}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.layer, isLocked && styles.hidden]}
        onFocus={isLocked ? rejectFocus : undefined}
      >
        <BeneathLockContext value={isLocked}>{children}</BeneathLockContext>
      </View>
      {isLocked && <LockLayer />}
      {!isLocked && isCovered && <AppSwitcherCover />}
    </View>
  );
}

// `autoFocus` and the Tab key ignore `pointerEvents`.
function rejectFocus(event: FocusEvent): void {
  event.target.blur();
}

function LockLayer(): ReactNode {
  const { colors } = useTheme();
  const isChecking = useAppStore('lock', (state) => state.isChecking);

  // An unconsumed press would navigate beneath the lock.
  useBackButton(() => undefined);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {!isChecking && <LockScreen />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
