import type { ReactNode } from 'react';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/rows/ListRow';
import { formatCoordinates } from '../../domain/formatting/format';
import { hasCoordinates } from '../../domain/geo';
import type { Place } from '../../domain/place';
import { reportFailure, showToast } from '../../hooks/toast';
import { useServices } from '../../hooks/useServices';

/** Pressing it copies the address, or the coordinates of a place without one. */
export function AddressRow({ place }: { place: Place }): ReactNode {
  const { textSharing } = useServices();
  const coordinatesText = hasCoordinates(place) ? formatCoordinates(place) : '';
  const text = place.address ?? coordinatesText;
  const subject = place.address ? 'Address' : 'Coordinates';

  async function copyText(): Promise<void> {
    const isCopied = await reportFailure('Couldn’t copy', textSharing.copyText(text));
    if (isCopied) showToast(`${subject} copied`);
  }

  return (
    <ListRow
      icon="location-outline"
      title={text}
      subtitle={place.address && coordinatesText}
      aria-label={`Copy ${subject.toLowerCase()}: ${text}`}
      trailing={<Icon name="copy-outline" color="textMuted" isFixedSize />}
      onPress={copyText}
    />
  );
}
