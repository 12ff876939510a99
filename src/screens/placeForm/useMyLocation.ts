import { useRef } from 'react';

import { useConfirmation } from '../../hooks/useConfirmation';
import { usePositionRequest } from '../../hooks/usePositionRequest';
import { setFormValues, type PlaceFormApi } from './formValues';

export interface MyLocation {
  isPending: boolean;
  fillCoordinates: () => Promise<void>;
  /** Resolves to whether to save. Asks the user if a pending request would still set the pin. */
  confirmSave: () => Promise<boolean>;
}

/** Sets the form's pin to the phone's position. */
export function useMyLocation(form: PlaceFormApi): MyLocation {
  const { isPending, requestPosition } = usePositionRequest({ needsAccuracy: true });
  const requestConfirmation = useConfirmation();
  const latAtRequestRef = useRef<number | null>(null);

  // A slow fix must not replace a pin that the user has set meanwhile.
  function isPinUnchanged(): boolean {
    return form.getValues('lat') === latAtRequestRef.current;
  }

  async function fillCoordinates(): Promise<void> {
    latAtRequestRef.current = form.getValues('lat');
    const position = await requestPosition();
    if (position && isPinUnchanged()) setFormValues(form, { lat: position.lat, lng: position.lng });
  }

  async function confirmSave(): Promise<boolean> {
    if (!isPending || !isPinUnchanged()) return true;
    return requestConfirmation({
      title: 'Still finding your location',
      message: 'If you save now, this place may not be pinned where you are.',
      confirmLabel: 'Save now',
      cancelLabel: 'Wait',
    });
  }

  return { isPending, fillCoordinates, confirmSave };
}
