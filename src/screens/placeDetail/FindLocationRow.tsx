import type { ReactNode } from 'react';

import { ListRow } from '../../components/rows/ListRow';
import type { Place } from '../../domain/place';
import { useFindLocation } from '../../hooks/useFindLocation';

export function FindLocationRow({ place }: { place: Place }): ReactNode {
  const findLocation = useFindLocation();
  return (
    <ListRow
      icon="search-outline"
      iconColor="accent"
      title="Find location"
      titleColor="accent"
      subtitle="This place isn’t on the map yet"
      onPress={() => findLocation(place)}
    />
  );
}
