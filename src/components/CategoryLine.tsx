import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS, CATEGORY_LABELS, type Category } from '../constants/categories';
import { SPACING } from '../constants/layout';
import { useIsStackedLayout } from '../hooks/useIsStackedLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';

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
  // Stacked details wrap, and a separator would start their line.
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.line}>
      <Icon name={CATEGORY_ICONS[category]} size="xs" color={category} />
      <AppText
        variant="caption"
        weight="semibold"
        color={category}
        style={isStacked && styles.spaced}
      >
        {CATEGORY_LABELS[category]}
      </AppText>
      {details.filter(Boolean).map((detail, index) => (
        <AppText key={index} variant="caption" color="textMuted" style={isStacked && styles.spaced}>
          {isStacked ? detail : `· ${detail}`}
        </AppText>
      ))}
      {hasReminder && <Icon name="notifications" size="xs" color="textMuted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.xs },
  spaced: { marginRight: SPACING.xs },
});
