import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Toast from 'react-native-toast-message';

import { PALETTES } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import type { Theme } from '../../domain/theme';
import { useAppStore } from '../../hooks/useAppStore';
import { ThemeContext, useTheme } from '../../hooks/useTheme';
import { ConfirmationDialog } from './ConfirmationDialog';
import { ToastCard, type ToastCardProps } from './ToastCard';

/** A toast is dark in both themes, so that it stands out from the cards beneath it. */
function DarkScheme({ children }: { children: ReactNode }): ReactNode {
  const darkTheme: Theme = { ...useTheme(), scheme: 'dark', colors: PALETTES.dark };
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
}

function renderToast(props: ToastCardProps): ReactNode {
  return (
    <DarkScheme>
      <ToastCard {...props} />
    </DarkScheme>
  );
}

const TOAST_RENDERERS = { success: renderToast, error: renderToast };

/** Draws dialogs, sheets and toasts above `children`, inside the React tree and so beneath the lock. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const hasOverlay = useAppStore('overlay', (state) => state.overlayCount > 0);
  return (
    <View style={styles.layer}>
      <PortalProvider>
        <View aria-hidden={hasOverlay} collapsable={false} style={styles.layer}>
          {children}
        </View>
        <ConfirmationDialog />
      </PortalProvider>
      <Toast
        config={TOAST_RENDERERS}
        position="bottom"
        bottomOffset={SPACING.md}
        // The library avoids the keyboard on iOS only, so ToastCard does it for both platforms.
        avoidKeyboard={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: 'hidden' },
});
