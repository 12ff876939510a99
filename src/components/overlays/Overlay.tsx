import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../constants/layout';
import { useAppStore } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal layer of a dialog or a sheet. `children` render in `OverlayHost`, so they cannot read
 * a screen's navigation or form context.
 */
export function Overlay({ label, onClose, children }: OverlayProps): ReactNode {
  const { colors } = useTheme();
  const registerOverlay = useAppStore('overlay', (state) => state.registerOverlay);
  const { clock } = useServices();
  const [openedAtMs] = useState(clock.getMonotonicTimeMs);
  const handleClose = useEffectEvent(onClose);
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay(() => handleClose());
  }, [registerOverlay]);

  // The scrim receives the second tap of a double tap on the control that opened the overlay.
  function handleScrimPress(): void {
    if (clock.getMonotonicTimeMs() - openedAtMs > DOUBLE_TAP_INTERVAL_MS) onClose();
  }

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        accessibilityViewIsModal
        aria-label={label}
        onAccessibilityEscape={onClose}
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        exiting={FadeOut.duration(MOTION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          testID="scrim"
          tabIndex={-1}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          onPress={handleScrimPress}
        />
        {children}
      </Animated.View>
    </Portal>
  );
}
