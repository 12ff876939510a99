import { useState } from 'react';

import { formatDistance } from '../domain/formatting/format';
import type { Coordinates } from '../domain/geo';
import { isAccurate } from '../services/positionService';
import { showErrorToast } from './toast';
import { useStores } from './useAppStore';
import { useConfirmation } from './useConfirmation';
import { useOpenSystemSettings } from './useOpenSystemSettings';
import { useServices } from './useServices';

interface PositionRequest {
  isPending: boolean;
  /** Prompts if necessary. After a failure it tells the user why and resolves to null. */
  requestPosition: () => Promise<Coordinates | null>;
}

/** With `needsAccuracy`, the user is told when the position is approximate. */
export function usePositionRequest({ needsAccuracy = false } = {}): PositionRequest {
  const { locale } = useServices();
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
    const result = await stores.position.getState().requestPosition({ needsAccuracy });
    setIsPending(false);

    if (result === 'permissionDenied') {
      await offerSystemSettings();
      return null;
    }
    if (result === 'unavailable') {
      showErrorToast(
        'Couldn’t find your location',
        'Check that location is on, then try again outdoors.',
      );
      return null;
    }
    if (needsAccuracy && !isAccurate(result)) {
      const distance = formatDistance(result.accuracyM, locale.unitSystem);
      showErrorToast('Your location is approximate', `It may be up to ${distance} off.`);
    }
    return result;
  }

  return { isPending, requestPosition };
}
