import type { ReactNode } from 'react';

import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/rows/ListRow';
import { formatDate } from '../../domain/formatting/timeFormat';
import { hasCoordinates } from '../../domain/geo';
import type { Place } from '../../domain/place';
import { useServices } from '../../hooks/useServices';
import { AddressRow } from './AddressRow';
import { FindLocationRow } from './FindLocationRow';
import { ReminderRow } from './ReminderRow';

export function PlaceAttributes({ place }: { place: Place }): ReactNode {
  const { languageTag } = useServices().locale;
  const visitedTitle = place.visitedAt
    ? `Visited ${formatDate(place.visitedAt, languageTag)}`
    : 'Visited';
  return (
    <RowGroup>
      {!hasCoordinates(place) && <FindLocationRow place={place} />}
      {place.visited && (
        <ListRow icon="checkmark-circle" iconColor="success" title={visitedTitle} />
      )}
      {(place.address !== null || hasCoordinates(place)) && <AddressRow place={place} />}
      <ReminderRow place={place} />
      <ListRow
        icon="calendar-outline"
        title={`Added ${formatDate(place.createdAt, languageTag)}`}
      />
    </RowGroup>
  );
}
