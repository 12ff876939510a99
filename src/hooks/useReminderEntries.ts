import { useShallow } from 'zustand/react/shallow';

import type { PlaceEntry } from '../domain/list/placeIndex';
import { hasActiveReminder } from '../domain/place';
import { useAppStore } from './useAppStore';

/** Returns the places with an active reminder. A change to another place causes no render. */
export function useReminderEntries(): PlaceEntry[] {
  return useAppStore(
    'places',
    useShallow(({ entries }) => entries.filter(({ place }) => hasActiveReminder(place))),
  );
}
