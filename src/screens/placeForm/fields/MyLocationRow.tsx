import type { ReactNode } from 'react';

import { ListRow } from '../../../components/rows/ListRow';
import { Spinner } from '../../../components/Spinner';
import type { MyLocation } from '../useMyLocation';

export function MyLocationRow({ myLocation }: { myLocation: MyLocation }): ReactNode {
  const { isPending, fillCoordinates } = myLocation;
  return (
    <ListRow
      icon="locate-outline"
      iconColor="accent"
      title="Use my location"
      titleColor="accent"
      aria-busy={isPending}
      disabled={isPending}
      trailing={isPending ? <Spinner /> : null}
      onPress={fillCoordinates}
    />
  );
}
