import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { CATEGORIES } from '../../constants/categories';
import { SCREEN_MARGIN, SIZES, SPACING } from '../../constants/layout';
import { useAppStore } from '../../hooks/useAppStore';
import { FilterChip } from './FilterChip';
import { useChipScrolling } from './useChipScrolling';

/** The chips of the shared filter. It supplies its own screen margin, so it scrolls edge to edge. */
export function CategoryFilter({ isFloating = false }: { isFloating?: boolean }): ReactNode {
  const categories = useAppStore('filter', (state) => state.filter.categories);
  const toggleCategory = useAppStore('filter', (state) => state.toggleCategory);
  const updateFilter = useAppStore('filter', (state) => state.updateFilter);
  // On a tablet the column ends short of the screen's edge, where a cut-off chip looks broken.
  // Over the map, a second row would cover pins.
  const isWrapped = useSafeAreaFrame().width > SIZES.contentMaxWidth && !isFloating;
  const { scrollViewRef, handleChipLayout } = useChipScrolling(categories.at(-1));
  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      scrollEnabled={!isWrapped}
      showsHorizontalScrollIndicator={false}
      // On an iPhone, a tap on the status bar works only if a single scroll view accepts it.
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, isWrapped && styles.wrapped]}
    >
      <FilterChip
        category={null}
        isSelected={categories.length === 0}
        isFloating={isFloating}
        onPress={() => updateFilter({ categories: [] })}
      />
      {CATEGORIES.map((category) => (
        <FilterChip
          key={category}
          category={category}
          isSelected={categories.includes(category)}
          isFloating={isFloating}
          onPress={() => toggleCategory(category)}
          onLayout={({ nativeEvent }) => handleChipLayout(category, nativeEvent.layout.x)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { columnGap: SPACING.sm, paddingHorizontal: SCREEN_MARGIN },
  wrapped: { width: SIZES.contentMaxWidth, flexWrap: 'wrap' },
});
