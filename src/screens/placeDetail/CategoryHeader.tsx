import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { CATEGORY_ICONS, type Category } from '../../constants/categories';
import { RADIUS, SIZES } from '../../constants/layout';
import { getTintColor } from '../../domain/theme';
import { useTheme } from '../../hooks/useTheme';

interface CategoryHeaderProps {
  category: Category;
  height: number;
}

export function CategoryHeader({ category, height }: CategoryHeaderProps): ReactNode {
  const backgroundColor = getTintColor(useTheme(), category);
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.header, { height, paddingTop, backgroundColor }]}>
      <Icon name={CATEGORY_ICONS[category]} size={SIZES.thumbnail} color={category} isFixedSize />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', justifyContent: 'center', paddingBottom: RADIUS.sheet },
});
