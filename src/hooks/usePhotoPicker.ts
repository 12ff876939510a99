import { useEffect, useRef, useState } from 'react';

import { PHOTO_FAILURE_TITLE } from '../constants/photoTexts';
import { describeError } from '../domain/errors';
import type { PlaceDraft } from '../domain/placeDraft';
import type { PhotoSource } from '../types/photos';
import { showErrorToast } from './toast';
import { useServices } from './useServices';

export interface PhotoPickerState {
  /** True from the opening of the picker until `attachPhoto` has finished. */
  isBusy: boolean;
  /** The failure of the last attempt, or null. */
  error: unknown;
  clearError: () => void;
  /** Never rejects. */
  pickPhoto: (source: PhotoSource) => Promise<void>;
}

export function usePhotoPicker(
  getDraft: () => PlaceDraft,
  attachPhoto: (photoId: string) => void | Promise<void>,
): PhotoPickerState {
  const { photoService } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // A ref, because the second tap of a double tap arrives before the next render.
  const activePickRef = useRef<Promise<void> | null>(null);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function reportError(pickError: unknown): void {
    if (isMountedRef.current) setError(pickError);
    else showErrorToast(PHOTO_FAILURE_TITLE, describeError(pickError));
  }

  async function pickAndAttachPhoto(source: PhotoSource): Promise<void> {
    const photoId = await photoService.pickPhoto(source, getDraft());
    if (photoId !== null) await attachPhoto(photoId);
  }

  async function runPick(source: PhotoSource): Promise<void> {
    setError(null);
    setIsBusy(true);
    await pickAndAttachPhoto(source).catch(reportError);
    setIsBusy(false);
    activePickRef.current = null;
  }

  function pickPhoto(source: PhotoSource): Promise<void> {
    activePickRef.current = activePickRef.current ?? runPick(source);
    return activePickRef.current;
  }

  return { isBusy, error, clearError: () => setError(null), pickPhoto };
}
