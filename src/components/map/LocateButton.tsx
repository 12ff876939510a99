import type { ReactNode } from 'react';

import type { Coordinates } from '../../domain/geo';
import { usePositionRequest } from '../../hooks/usePositionRequest';
import { IconButton } from '../IconButton';

interface LocateButtonProps {
  label: string;
  onLocate: (position: Coordinates) => void;
}

export function LocateButton({ label, onLocate }: LocateButtonProps): ReactNode {
  const { isPending, requestPosition } = usePositionRequest({ needsAccuracy: true });

  async function locateUser(): Promise<void> {
    const position = await requestPosition();
    if (position) onLocate(position);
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
