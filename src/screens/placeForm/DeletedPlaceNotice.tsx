import type { ReactNode } from 'react';

import { Notice } from '../../components/Notice';
import type { Place } from '../../domain/place';
import { usePlace } from '../../hooks/usePlace';

/** Appears if `savedPlace` is deleted while its form is open, for example by a sync. */
export function DeletedPlaceNotice({ savedPlace }: { savedPlace: Place }): ReactNode {
  const currentPlace = usePlace(savedPlace.id);
  if (currentPlace) return null;
  return (
    <Notice
      tone="warning"
      icon="trash-outline"
      title="This place has been deleted"
      message={
        savedPlace.photoId === null
          ? 'Save to bring it back.'
          : 'Save to bring it back, without its old photo.'
      }
    />
  );
}
