import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  BORDER_WIDTH,
  CONTENT_COLUMN,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

interface RowFrameProps {
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  children: ReactNode;
}

/** Draws one row's part of a `RowGroup`, for a virtualized list whose rows have no common parent. */
export function RowFrame({ isFirstInGroup, isLastInGroup, children }: RowFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <View style={[styles.card, isFirstInGroup && styles.first, isLastInGroup && styles.last]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  column: { ...CONTENT_COLUMN, paddingHorizontal: SCREEN_MARGIN },
  card: {
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    marginBottom: SPACING.sm,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
