import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/layout';
import type { RowItem } from '../../domain/list/placeList';
import type { Place } from '../../domain/place';
import { ListCell } from '../rows/ListCell';
import { RowFrame } from '../rows/RowFrame';

interface GroupedPlaceListProps extends Pick<
  FlashListProps<RowItem>,
  'ListHeaderComponent' | 'maintainVisibleContentPosition'
> {
  places: Place[];
  RowComponent: ComponentType<{ place: Place }>;
}

/** A virtualized list that fills a screen and draws `places` as one `RowGroup`. */
export function GroupedPlaceList({
  places,
  RowComponent,
  ...listProps
}: GroupedPlaceListProps): ReactNode {
  const insets = useSafeAreaInsets();
  // FlashList does not render a row again when only its index changes.
  const rows = places.map((place, index): RowItem => ({
    type: 'row',
    place,
    isFirstInGroup: index === 0,
    isLastInGroup: index === places.length - 1,
  }));

  function renderItem({ item }: ListRenderItemInfo<RowItem>): ReactElement {
    return (
      <RowFrame isFirstInGroup={item.isFirstInGroup} isLastInGroup={item.isLastInGroup}>
        <RowComponent place={item.place} />
      </RowFrame>
    );
  }

  return (
    <FlashList
      {...listProps}
      data={rows}
      renderItem={renderItem}
      CellRendererComponent={ListCell}
      keyExtractor={(row) => row.place.id}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.xxl }}
    />
  );
}
