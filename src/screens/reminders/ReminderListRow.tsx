import type { ReactNode } from 'react';

import { PlaceRow } from '../../components/places/PlaceRow';
import { getCountry } from '../../domain/country';
import { formatDistance } from '../../domain/formatting/format';
import { formatDayAndTime } from '../../domain/formatting/timeFormat';
import type { Place } from '../../domain/place';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';

function useLastNotificationLabel(placeId: string): string | null {
  const { clock, locale } = useServices();
  return useAppStore('reminders', ({ lastFiredTimes }) => {
    if (lastFiredTimes === null) return null;
    const lastFiredAt = lastFiredTimes.get(placeId);
    return lastFiredAt
      ? `Last reminder: ${formatDayAndTime(lastFiredAt, clock.now(), locale.languageTag)}`
      : 'Not reminded yet';
  });
}

export function ReminderListRow({ place }: { place: Place }): ReactNode {
  const navigation = useAppNavigation();
  const radius = formatDistance(place.remindRadiusM, useServices().locale.unitSystem);
  const lastNotificationLabel = useLastNotificationLabel(place.id);
  // Without a position, the list is ordered by country.
  const hasPosition = useAppStore('position', (state) => state.position !== null);
  const countryName = hasPosition ? null : getCountry(place.countryCode)?.name;
  return (
    <PlaceRow
      place={place}
      detail={[countryName, `Within ${radius}`, lastNotificationLabel].filter(Boolean).join('\n')}
      onPress={() => navigation.navigate('PlaceDetail', { placeId: place.id })}
    />
  );
}
