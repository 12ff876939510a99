import type { ReactNode } from 'react';

import type { Coordinates } from '../../domain/geo';
import { usePositionRequest } from '../../hooks/usePositionRequest';
import type { CameraStore } from '../../stores/cameraStore';
import { IconButton } from '../IconButton';

interface LocateButtonProps {
  label: string;
  cameraStore: CameraStore;
  /** Not called if the camera got another target while the position was pending. */
  onLocate: (position: Coordinates) => void;
}

export function LocateButton({ label, cameraStore, onLocate }: LocateButtonProps): ReactNode {
  const { isPending, requestPosition } = usePositionRequest({ needsAccuracy: true });

  async function locateUser(): Promise<void> {
    const { target } = cameraStore.getState();
    const position = await requestPosition();
    if (position && cameraStore.getState().target === target) onLocate(position);
  }

  return (
    <IconButton
      icon={isPending ? 'ellipsis-horizontal' : 'locate'}
      label={label}
      variant="floating"
      color="accent"
      aria-busy={isPending}
      disabled={isPending}
      onPress={locateUser}
    />
  );
}
