import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, type RefObject } from 'react';

import type { PlaceListItem } from '../../domain/list/placeList';
import type { Place } from '../../domain/place';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useAppStore';

type PlaceListRef = FlashListRef<PlaceListItem>;

interface ScrollAnchor {
  place: Place;
  index: number;
  /** How far the list is scrolled past the top of the row. */
  viewOffset: number;
}

/** Returns the first visible row, or null at the top of the list, where new rows should appear. */
function findScrollAnchor(list: PlaceListRef): ScrollAnchor | null {
  const offset = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  if (offset <= 0) return null;
  const firstIndex = list.getFirstVisibleIndex();
  const index = list.props.data?.[firstIndex]?.type === 'section' ? firstIndex + 1 : firstIndex;
  const item = list.props.data?.[index];
  const layout = list.getLayout(index);
  if (item?.type !== 'row' || !layout) return null;
  return { place: item.place, index, viewOffset: offset - layout.y };
}

/**
 * Keeps the visible rows in position when a sync adds or removes places above them. FlashList's own
 * anchor also applies to filter changes, where it scrolls past the first matches.
 */
export function useScrollAnchor(
  listRef: RefObject<PlaceListRef | null>,
  items: PlaceListItem[],
): void {
  const stores = useStores();
  const navigation = useAppNavigation();
  const anchorRef = useRef<ScrollAnchor | null>(null);

  useEffect(
    () =>
      // The listener runs before the list renders the change.
      stores.places.subscribe(() => {
        const list = listRef.current;
        anchorRef.current = list && navigation.isFocused() ? findScrollAnchor(list) : null;
      }),
    [listRef, navigation, stores],
  );

  useLayoutEffect(() => {
    const anchor = anchorRef.current;
    anchorRef.current = null;
    if (!anchor) return;
    // An edited place is a new object, so the list does not follow it to another section.
    const index = items.findIndex((item) => item.type === 'row' && item.place === anchor.place);
    if (index === -1 || index === anchor.index) return;
    void listRef.current?.scrollToIndex({ index, viewOffset: anchor.viewOffset, animated: false });
  }, [items, listRef]);
}
