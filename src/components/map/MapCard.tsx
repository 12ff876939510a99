import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { CONTENT_COLUMN, RADIUS, SHADOWS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

/** A card that floats over a map. It scrolls when large text makes it too tall. */
export function MapCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={styles.card}>
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  column: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
