import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListCell } from '../../components/ListCell';
import { RowFrame } from '../../components/RowFrame';
import { SPACING } from '../../constants/layout';
import type { PlaceEntry } from '../../domain/placeIndex';
import { buildPlaceList, createEntrySorter, type RowItem } from '../../domain/placeList';
import { useAppStore } from '../../hooks/useAppStore';
import { ReminderListHeader } from './ReminderListHeader';
import { ReminderListRow } from './ReminderListRow';

function renderRow({ item }: ListRenderItemInfo<RowItem>): ReactElement {
  return (
    <RowFrame isFirstInGroup={item.isFirstInGroup} isLastInGroup={item.isLastInGroup}>
      <ReminderListRow place={item.place} />
    </RowFrame>
  );
}

export function ReminderList({ entries }: { entries: PlaceEntry[] }): ReactNode {
  const insets = useSafeAreaInsets();
  const position = useAppStore('position', (state) => state.position);
  const sortEntries = createEntrySorter('nearest', position);
  const { items } = buildPlaceList(sortEntries(entries), 'nearest');

  return (
    <FlashList
      data={items.filter((item) => item.type === 'row')}
      renderItem={renderRow}
      CellRendererComponent={ListCell}
      keyExtractor={({ place }) => place.id}
      // A scroll anchor would follow the first row when a new position reorders the list.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={ReminderListHeader}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
    />
  );
}
