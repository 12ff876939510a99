import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import {
  CATEGORIES,
  CATEGORY_ICONS,
  CATEGORY_LABELS,
  type Category,
} from '../../constants/categories';
import { BORDER_WIDTH, RADIUS, SCREEN_MARGIN, SIZES, SPACING } from '../../constants/layout';
import { clampNumber } from '../../domain/numbers';
import { getTintColor } from '../../domain/theme';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

// The width of the longest option, at 100% text size: its icon and label, then its spacing.
const OPTION_CONTENT_WIDTH = 88;
const OPTION_SPACING_WIDTH = 22;
const MAX_COLUMN_COUNT = 3;

function getColumnCount(windowWidth: number, textScale: number): number {
  const gridWidth = Math.min(windowWidth, SIZES.contentMaxWidth) - 2 * SCREEN_MARGIN + SPACING.sm;
  const optionWidth = OPTION_CONTENT_WIDTH * textScale + OPTION_SPACING_WIDTH;
  return clampNumber(Math.floor(gridWidth / optionWidth), 1, MAX_COLUMN_COUNT);
}

/** Rounds down to two decimals, so that the cells of a row never exceed 100% and wrap. */
function getCellWidth(columnCount: number): `${number}%` {
  return `${Math.floor(10_000 / columnCount) / 100}%`;
}

interface CategoryPickerProps {
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const columnCount = getColumnCount(useSafeAreaFrame().width, theme.textScale);

  return (
    <View role="radiogroup" aria-label="Category" style={styles.grid}>
      {CATEGORIES.map((category) => {
        const isSelected = category === value;
        const selectedColors = {
          borderColor: theme.colors[category],
          backgroundColor: getTintColor(theme, category),
        };
        return (
          <View key={category} style={[styles.cell, { width: getCellWidth(columnCount) }]}>
            <Touchable
              role="radio"
              aria-label={CATEGORY_LABELS[category]}
              aria-checked={isSelected}
              style={[styles.option, isSelected && [styles.selected, selectedColors]]}
              onPress={() => onChange(category)}
            >
              <Icon name={CATEGORY_ICONS[category]} size="sm" color={category} />
              <AppText variant="caption" weight="semibold" color={isSelected ? category : 'text'}>
                {CATEGORY_LABELS[category]}
              </AppText>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderWidth: 2 * BORDER_WIDTH, paddingVertical: SPACING.sm - BORDER_WIDTH },
}));
