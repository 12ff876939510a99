import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { PlaceNotFound } from '../../components/places/PlaceNotFound';
import type { Place } from '../../domain/place';
import { useOwnScreen } from '../../hooks/useOwnScreen';
import { usePlace } from '../../hooks/usePlace';
import { usePlaceActions } from '../../hooks/usePlaceActions';
import type { StackScreenProps } from '../../types/routes';
import { DetailLayout } from './DetailLayout';
import { NoteCard } from './NoteCard';
import { PlaceAttributes } from './PlaceAttributes';
import { PlaceMap } from './PlaceMap';
import { PlaceSummary } from './PlaceSummary';

export function PlaceDetailScreen({ route }: StackScreenProps<'PlaceDetail'>): ReactNode {
  const { closeScreen } = useOwnScreen();
  const { confirmAndDelete } = usePlaceActions();
  // Stays on screen during the exit transition, instead of the not-found state.
  const [deletedPlace, setDeletedPlace] = useState<Place | null>(null);
  const place = usePlace(route.params.placeId) ?? deletedPlace;
  if (!place) return <PlaceNotFound />;

  async function deletePlace(target: Place): Promise<void> {
    setDeletedPlace(target);
    if (await confirmAndDelete(target)) closeScreen();
    else setDeletedPlace(null);
  }

  return (
    <DetailLayout place={place}>
      <PlaceSummary place={place} />
      {place.note !== '' && <NoteCard note={place.note} />}
      <PlaceAttributes place={place} />
      <PlaceMap place={place} />
      <Button label="Delete place" variant="textDanger" onPress={() => deletePlace(place)} />
    </DetailLayout>
  );
}
