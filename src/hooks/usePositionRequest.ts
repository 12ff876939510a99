import { useState } from 'react';

import type { Coordinates } from '../domain/geo';
import { showErrorToast } from './toast';
import { useStores } from './useAppStore';
import { useConfirmation } from './useConfirmation';
import { useOpenSystemSettings } from './useOpenSystemSettings';

interface PositionRequest {
  isPending: boolean;
  /** Prompts if necessary. After a failure it tells the user why and resolves to null. */
  requestPosition: () => Promise<Coordinates | null>;
}

export function usePositionRequest(): PositionRequest {
  const openSystemSettings = useOpenSystemSettings();
  const stores = useStores();
  const requestConfirmation = useConfirmation();
  const [isPending, setIsPending] = useState(false);

  async function offerSystemSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Location is off for Someplace',
      message: 'Allow location in your phone’s settings to use where you are.',
      confirmLabel: 'Open settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) await openSystemSettings();
  }

  async function requestPosition(): Promise<Coordinates | null> {
    setIsPending(true);
    const result = await stores.position.getState().requestPosition();
    setIsPending(false);

    if (result === 'permissionDenied') {
      await offerSystemSettings();
      return null;
    }
    if (result === 'unavailable') {
      showErrorToast('Couldn’t find your location', 'Check that location is on, then try again.');
      return null;
    }
    return result;
  }

  return { isPending, requestPosition };
}
