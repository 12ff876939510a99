import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';

/** The About screen has the full credits. */
export function MapCredit({ isShort = false }: { isShort?: boolean }): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={styles.credit}>
      <AppText variant="tab" weight="regular" color="textMuted">
        {isShort || isLargeText ? '© OpenStreetMap' : '© OpenStreetMap, GeoNames'}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  credit: {
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.mapLand,
  },
}));
