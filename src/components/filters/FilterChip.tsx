import type { ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { CATEGORY_ICONS, CATEGORY_LABELS, type Category } from '../../constants/categories';
import { BORDER_WIDTH, RADIUS, SHADOWS, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface FilterChipProps {
  /** Null is the "All" chip. */
  category: Category | null;
  isSelected: boolean;
  isFloating: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function FilterChip({
  category,
  isSelected,
  isFloating,
  onPress,
  onLayout,
}: FilterChipProps): ReactNode {
  const styles = useStyles();
  const label = category ? CATEGORY_LABELS[category] : 'All';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      style={styles.target}
      onPress={onPress}
      onLayout={onLayout}
    >
      <View style={[styles.chip, isSelected && styles.selected, isFloating && styles.floating]}>
        {category && (
          <Icon
            name={CATEGORY_ICONS[category]}
            size="sm"
            color={isSelected ? 'background' : category}
          />
        )}
        <AppText variant="label" color={isSelected ? 'background' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  target: { justifyContent: 'center', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingVertical: SPACING.sm - BORDER_WIDTH,
    paddingHorizontal: SPACING.md + SPACING.xxs,
    borderRadius: RADIUS.round,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  floating: { boxShadow: SHADOWS.raised },
}));
