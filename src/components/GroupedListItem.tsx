import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, CONTENT_COLUMN, RADIUS, SCREEN_MARGIN, SPACING } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';

interface GroupedListItemProps {
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
  children: ReactNode;
}

/** One item's slice of a card, for a virtualized list, which cannot wrap its items in `RowGroup`. */
export function GroupedListItem({
  isFirstInGroup,
  isLastInGroup,
  children,
}: GroupedListItemProps): ReactNode {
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
