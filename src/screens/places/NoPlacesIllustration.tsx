import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { CATEGORY_ICONS, type Category } from '../../constants/categories';
import { PALETTES } from '../../constants/colors';
import { BORDER_WIDTH, RADIUS, SHADOWS, SPACING } from '../../constants/layout';
import { getTintColor } from '../../domain/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';

const RING_SIZE = 216;
// The window height, at 100% text size, that shows both the illustration and the first button.
const MIN_WINDOW_HEIGHT = 540;

const BADGES: { category: Category; left: number; top: number; size: number }[] = [
  { category: 'cafe', left: 10, top: 12, size: 40 },
  { category: 'park', left: 178, top: 30, size: 36 },
  { category: 'museum', left: -10, top: 130, size: 34 },
  { category: 'restaurant', left: 162, top: 164, size: 42 },
];

export function NoPlacesIllustration(): ReactNode {
  const styles = useStyles();
  const { textScale } = useTheme();
  const windowHeight = useSafeAreaFrame().height;
  if (windowHeight < MIN_WINDOW_HEIGHT * textScale) return null;

  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.disc}>
        <Icon name="location" size={RING_SIZE / 3} color="accent" isFixedSize />
      </View>
      {BADGES.map(({ category, left, top, size }) => (
        <View
          key={category}
          style={[
            styles.badge,
            { left, top, width: size, height: size, backgroundColor: PALETTES.light[category] },
          ]}
        >
          <Icon name={CATEGORY_ICONS[category]} size={size / 2} color="white" isFixedSize />
        </View>
      ))}
    </View>
  );
}

const CIRCLE = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.round,
} as const;

const useStyles = createStylesHook((theme) => ({
  ring: {
    ...CIRCLE,
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: BORDER_WIDTH,
    borderStyle: 'dashed',
    borderColor: theme.colors.track,
  },
  disc: { ...CIRCLE, width: '66%', height: '66%', backgroundColor: getTintColor(theme, 'accent') },
  badge: {
    ...CIRCLE,
    position: 'absolute',
    borderWidth: SPACING.xxs,
    borderColor: theme.colors.white,
    boxShadow: SHADOWS.raised,
  },
}));
