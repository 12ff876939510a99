import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../constants/layout';
import { useAppStore } from '../../hooks/useAppStore';
import { useBackButton } from '../../hooks/useBackButton';
import { useTheme } from '../../hooks/useTheme';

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
  const handleClose = useEffectEvent(onClose);
  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay(() => handleClose());
  }, [registerOverlay]);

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
          tabIndex={-1}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
          onPress={onClose}
        />
        {children}
      </Animated.View>
    </Portal>
  );
}
