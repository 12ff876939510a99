import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS, type Category } from '../../constants/categories';
import { RADIUS, SIZES } from '../../constants/layout';
import { getTintColor } from '../../domain/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../Icon';

const ICON_TO_TILE_RATIO = 0.42;

interface CategoryTileProps {
  category: Category;
  size?: number;
}

export function CategoryTile({ category, size = SIZES.thumbnail }: CategoryTileProps): ReactNode {
  const backgroundColor = getTintColor(useTheme(), category);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon
        name={CATEGORY_ICONS[category]}
        size={Math.round(size * ICON_TO_TILE_RATIO)}
        color={category}
        isFixedSize
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.control },
});
