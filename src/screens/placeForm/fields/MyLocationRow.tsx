import type { ReactNode } from 'react';

import { ListRow } from '../../../components/rows/ListRow';
import { Spinner } from '../../../components/Spinner';
import { usePositionRequest } from '../../../hooks/usePositionRequest';
import { setFormValues, usePlaceFormContext } from '../formValues';

export function MyLocationRow(): ReactNode {
  const form = usePlaceFormContext();
  const { isPending, requestPosition } = usePositionRequest();

  async function fillCoordinates(): Promise<void> {
    const position = await requestPosition();
    if (position) setFormValues(form, { lat: position.lat, lng: position.lng });
  }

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
