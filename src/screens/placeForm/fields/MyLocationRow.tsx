import type { ReactNode } from 'react';

import { ListRow } from '../../../components/rows/ListRow';
import { Spinner } from '../../../components/Spinner';
import { usePositionRequest } from '../../../hooks/usePositionRequest';
import { setFormValues, usePlaceFormContext } from '../formValues';

export function MyLocationRow(): ReactNode {
  const form = usePlaceFormContext();
  const { isPending, requestPosition } = usePositionRequest({ needsAccuracy: true });

  async function fillCoordinates(): Promise<void> {
    const previousLat = form.getValues('lat');
    const position = await requestPosition();
    // A slow fix must not replace a pin that the user has set meanwhile.
    if (!position || form.getValues('lat') !== previousLat) return;
    setFormValues(form, { lat: position.lat, lng: position.lng });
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
