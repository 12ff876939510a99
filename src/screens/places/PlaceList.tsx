import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { ListCell } from '../../components/rows/ListCell';
import type { PlaceListItem, SectionItem } from '../../domain/list/placeList';
import { useStores } from '../../hooks/useAppStore';
import { useFocusedValue } from '../../hooks/useFocusedValue';
import { useTheme } from '../../hooks/useTheme';
import { ADD_BUTTON_CLEARANCE } from './AddButton';
import { CountryHeader } from './CountryHeader';
import { CountrySheet } from './CountrySheet';
import { NoMatches } from './NoMatches';
import { PlaceListHeader } from './PlaceListHeader';
import { PlaceListRow } from './PlaceListRow';
import { usePlaceList } from './usePlaceList';
import { useScrollAnchor } from './useScrollAnchor';

// The window height, at 100% text size, that leaves room for rows below a fixed header.
const FIXED_HEADER_MIN_HEIGHT = 680;

// `useScrollAnchor` replaces FlashList's anchor.
const NO_SCROLL_ANCHOR = { disabled: true };

// Every filter change also renders the rows within this distance of the screen.
const DRAW_DISTANCE = 250;

function getItemKey(item: PlaceListItem): string {
  return item.type === 'row' ? item.place.id : `section-${item.country?.code}`;
}

function getItemType(item: PlaceListItem): string {
  return item.type;
}

export function PlaceList(): ReactNode {
  const stores = useStores();
  const { items, sections } = usePlaceList();
  const listRef = useRef<FlashListRef<PlaceListItem>>(null);
  const [isCountrySheetOpen, setIsCountrySheetOpen] = useState(false);
  const textScale = useFocusedValue(useTheme().textScale);
  const isHeaderFixed = useSafeAreaFrame().height >= FIXED_HEADER_MIN_HEIGHT * textScale;

  useScrollAnchor(listRef, items);
  useScrollToTop(listRef);
  useEffect(
    () => stores.filter.subscribe(() => listRef.current?.scrollToTop({ animated: false })),
    [stores],
  );

  function renderItem({ item, target }: ListRenderItemInfo<PlaceListItem>): ReactElement | null {
    if (item.type === 'section') {
      return (
        <CountryHeader
          section={item}
          isStickyCopy={target === 'StickyHeader'}
          onPress={() => setIsCountrySheetOpen(true)}
        />
      );
    }
    // For one frame after the data changes, the sticky index can point at a row.
    return target === 'StickyHeader' ? null : <PlaceListRow {...item} />;
  }

  function scrollToSection({ index }: SectionItem): void {
    setIsCountrySheetOpen(false);
    // An animated scroll measures the rows that it passes, which moves its target.
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  const header = <PlaceListHeader matchCount={items.length - sections.length} />;
  return (
    <>
      {isHeaderFixed && header}
      <FlashList
        // A new list measures every row again at the new text size.
        key={textScale}
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        drawDistance={DRAW_DISTANCE}
        stickyHeaderIndices={sections.map((section) => section.index)}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        CellRendererComponent={ListCell}
        ListHeaderComponent={isHeaderFixed ? null : header}
        ListEmptyComponent={NoMatches}
        contentContainerStyle={styles.content}
        onScrollBeginDrag={Keyboard.dismiss}
      />
      {isCountrySheetOpen && (
        <CountrySheet
          sections={sections}
          onSelect={scrollToSection}
          onClose={() => setIsCountrySheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: ADD_BUTTON_CLEARANCE },
});
