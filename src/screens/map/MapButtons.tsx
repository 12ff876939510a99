import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { LocateButton } from '../../components/map/LocateButton';
import { showToast } from '../../hooks/toast';
import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../hooks/useTheme';
import type { MapCameraControls } from './useMapCamera';

interface MapButtonsProps {
  hasPins: boolean;
  camera: MapCameraControls;
  onAddPlace: () => void;
}

export function MapButtons({ hasPins, camera, onAddPlace }: MapButtonsProps): ReactNode {
  const { colors } = useTheme();
  const showVisited = useAppStore('filter', (state) => state.filter.showVisited);
  const updateFilter = useAppStore('filter', (state) => state.updateFilter);
  const isPermissionGranted = useAppStore('position', (state) => state.isPermissionGranted);

  function toggleVisited(): void {
    updateFilter({ showVisited: !showVisited });
    // The button has no text, and the affected pins may be out of view.
    showToast(showVisited ? 'Visited places hidden' : 'Visited places shown');
  }

  return (
    <>
      <IconButton
        role="switch"
        aria-checked={showVisited}
        icon={showVisited ? 'checkmark-circle' : 'checkmark-circle-outline'}
        label="Show visited"
        variant="floating"
        color={showVisited ? 'success' : 'textMuted'}
        onPress={toggleVisited}
      />
      {hasPins && (
        <IconButton
          icon="scan-outline"
          label="Fit all pins"
          variant="floating"
          onPress={camera.fitAllPins}
        />
      )}
      {isPermissionGranted && (
        <LocateButton
          label="My location"
          cameraStore={camera.cameraStore}
          onLocate={(position) => camera.fitTargets([position])}
        />
      )}
      <IconButton
        icon="add"
        label="Add a place"
        variant="floating"
        color="onAccent"
        style={{ backgroundColor: colors.accent, borderColor: colors.accent }}
        onPress={onAddPlace}
      />
    </>
  );
}
