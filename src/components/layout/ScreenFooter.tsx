import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, CONTENT_COLUMN, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

/** Keeps a screen's main action in view below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    borderTopWidth: BORDER_WIDTH,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  column: {
    ...CONTENT_COLUMN,
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
}));
