import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORY_ICONS, CATEGORY_LABELS, type Category } from '../../constants/categories';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const DOT_SIZE = 2.5;
const DETAIL_GAP = SPACING.md;

interface CategoryLineProps {
  category: Category;
  /** Shown after the category. Missing values are left out. */
  details?: (string | null)[];
  hasReminder?: boolean;
}

export function CategoryLine({
  category,
  details = [],
  hasReminder,
}: CategoryLineProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.category}>
        <Icon name={CATEGORY_ICONS[category]} size="xs" color={category} />
        <AppText variant="caption" weight="semibold" color={category}>
          {CATEGORY_LABELS[category]}
        </AppText>
      </View>
      {details.filter(Boolean).map((detail, index) => (
        <View key={index} style={styles.detail}>
          <View style={styles.dot} />
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </View>
      ))}
      {hasReminder && <Icon name="notifications" size="xs" color="textMuted" />}
    </View>
  );
}

const WRAPPING_ROW = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' } as const;

const useStyles = createStylesHook(({ colors }) => ({
  // A dot is drawn in the gap before its detail, so it is clipped away at the start of a line.
  line: { ...WRAPPING_ROW, columnGap: DETAIL_GAP, overflow: 'hidden' },
  category: { ...WRAPPING_ROW, columnGap: SPACING.xs, maxWidth: '100%' },
  detail: { justifyContent: 'center', maxWidth: '100%' },
  dot: {
    position: 'absolute',
    left: -(DETAIL_GAP + DOT_SIZE) / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colors.textMuted,
  },
}));
