import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GroupedListItem } from '../../components/GroupedListItem';
import { SPACING } from '../../constants/layout';
import type { PlaceEntry } from '../../domain/placeIndex';
import { sortEntries } from '../../domain/placeList';
import { useAppStore } from '../../hooks/useAppStore';
import { ReminderListHeader } from './ReminderListHeader';
import { ReminderListRow } from './ReminderListRow';

export function ReminderList({ entries }: { entries: PlaceEntry[] }): ReactNode {
  const insets = useSafeAreaInsets();
  const position = useAppStore('position', (state) => state.position);

  function renderItem({ item, index }: ListRenderItemInfo<PlaceEntry>): ReactElement {
    return (
      <GroupedListItem isFirstInGroup={index === 0} isLastInGroup={index === entries.length - 1}>
        <ReminderListRow place={item.place} />
      </GroupedListItem>
    );
  }

  return (
    <FlashList
      data={sortEntries(entries, 'nearest', position)}
      renderItem={renderItem}
      keyExtractor={({ place }) => place.id}
      // A scroll anchor would follow the first row when a new position reorders the list.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={ReminderListHeader}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
    />
  );
}
