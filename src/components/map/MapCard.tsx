import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { BORDER_WIDTH, CONTENT_COLUMN, RADIUS, SHADOWS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

interface MapCardProps {
  children: ReactNode;
  /** Stays in view while `children` scroll. */
  footer?: ReactNode;
}

/** A card that floats over a map. It scrolls when large text makes it too tall. */
export function MapCard({ children, footer }: MapCardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={styles.card}>
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
        {footer}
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
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
