import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ButtonRow } from '../../components/layout/ButtonRow';
import { BasemapNotice } from '../../components/map/BasemapNotice';
import { MapCard } from '../../components/map/MapCard';
import { MapNotice } from '../../components/map/MapNotice';
import { SPACING } from '../../constants/layout';
import { formatCoordinates } from '../../domain/formatting/format';
import type { Coordinates } from '../../domain/geo';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsMapCompact } from '../../hooks/useMapViewport';

interface PinCardProps {
  pin: Coordinates | null;
  onConfirm: () => void;
  /** Absent when the form has no pin to remove. */
  onRemove?: () => void;
}

export function PinCard({ pin, onConfirm, onRemove }: PinCardProps): ReactNode {
  const isCompact = useIsMapCompact();
  const isBasemapUnavailable = useAppStore('basemap', (state) => state.status === 'unavailable');

  if (!pin && isBasemapUnavailable) return <BasemapNotice />;
  if (!pin)
    return <MapNotice title="Tap the map to drop a pin" message="Or search for an address." />;

  if (isCompact) {
    return (
      <MapCard>
        <View style={styles.compactRow}>
          {onRemove && <IconButton icon="trash-outline" label="Remove pin" onPress={onRemove} />}
          <Button
            label="Use this spot"
            isCompact
            style={styles.compactButton}
            onPress={onConfirm}
          />
        </View>
      </MapCard>
    );
  }
  return (
    <MapNotice isStacked title={formatCoordinates(pin)} message="Tap the map to move the pin.">
      <ButtonRow>
        {onRemove && <Button label="Remove pin" variant="outlined" onPress={onRemove} />}
        <Button label="Use this spot" onPress={onConfirm} />
      </ButtonRow>
    </MapNotice>
  );
}

const styles = StyleSheet.create({
  compactRow: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.sm },
  compactButton: { flex: 1 },
});
