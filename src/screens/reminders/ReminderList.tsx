import type { ReactNode } from 'react';

import { GroupedPlaceList } from '../../components/places/GroupedPlaceList';
import type { PlaceEntry } from '../../domain/list/placeIndex';
import { createEntrySorter } from '../../domain/list/placeList';
import { useAppStore } from '../../hooks/useAppStore';
import { ReminderListHeader } from './ReminderListHeader';
import { ReminderListRow } from './ReminderListRow';

export function ReminderList({ entries }: { entries: PlaceEntry[] }): ReactNode {
  const position = useAppStore('position', (state) => state.position);
  const sortEntries = createEntrySorter('nearest', position);

  return (
    <GroupedPlaceList
      places={sortEntries(entries).map((entry) => entry.place)}
      RowComponent={ReminderListRow}
      ListHeaderComponent={ReminderListHeader}
      // A scroll anchor would follow the first row when a new position reorders the list.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
