import type { ReactNode } from 'react';
import { Image, View } from 'react-native';

import { RADIUS, SIZES } from '../constants/layout';
import { createStylesHook, useTheme } from '../hooks/useTheme';

export function AppLogo(): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <Image
        source={require('../../assets/icons/logo.png')}
        tintColor={colors.onAccent}
        fadeDuration={0}
        style={styles.mark}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: { alignSelf: 'center', borderRadius: RADIUS.card, backgroundColor: colors.accent },
  mark: { width: SIZES.illustration, height: SIZES.illustration },
}));
