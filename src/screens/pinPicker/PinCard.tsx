import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { BasemapNotice } from '../../components/map/BasemapNotice';
import { MapNotice } from '../../components/map/MapNotice';
import { formatCoordinates } from '../../domain/format';
import type { Coordinates } from '../../domain/geo';
import { useAppStore } from '../../hooks/useAppStore';

interface PinCardProps {
  pin: Coordinates | null;
  canRemove: boolean;
  /** Null removes the pin. */
  onConfirm: (pin: Coordinates | null) => void;
}

export function PinCard({ pin, canRemove, onConfirm }: PinCardProps): ReactNode {
  const isBasemapUnavailable = useAppStore('basemap', (state) => state.status === 'unavailable');

  if (pin) {
    return (
      <MapNotice isStacked title={formatCoordinates(pin)} message="Tap the map to move the pin.">
        <ButtonRow>
          {canRemove && (
            <Button label="Remove pin" variant="outlined" onPress={() => onConfirm(null)} />
          )}
          <Button label="Use this spot" onPress={() => onConfirm(pin)} />
        </ButtonRow>
      </MapNotice>
    );
  }
  if (isBasemapUnavailable) return <BasemapNotice />;
  return <MapNotice title="Tap the map to drop a pin" message="Or search for an address nearby." />;
}
