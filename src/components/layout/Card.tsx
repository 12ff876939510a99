import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

/** A bordered surface with padding, for free-form content. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, styles.padded, style]} />;
}

/** A bordered surface with a divider between its children, which supply their own padding. */
export function RowGroup({ style, children, ...viewProps }: ViewProps): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...viewProps} style={[styles.card, style]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divider}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  padded: { padding: SPACING.lg, gap: SPACING.lg },
  divider: { borderTopWidth: BORDER_WIDTH, borderTopColor: colors.border },
}));
