import { useEffect } from 'react';

import { PHOTO_FAILURE_TITLE } from '../constants/photoTexts';
import { describeError } from '../domain/errors';
import { reportFailure, showErrorToast } from './toast';
import { useAppNavigation } from './useAppNavigation';
import { useServices } from './useServices';

/** Reopens the form if Android destroyed the app while the camera or the photo library was open. */
export function useDraftRecovery(): void {
  const { photoService } = useServices();
  const navigation = useAppNavigation();

  useEffect(() => {
    async function reopenForm(): Promise<void> {
      const recovered = await photoService.recoverDraft();
      if (recovered === null) return;
      const { draft, photoError } = recovered;
      navigation.navigate('PlaceForm', {
        placeId: draft.placeId ?? undefined,
        initialFields: draft.changes,
        isDraft: Object.keys(draft.changes).length > 0,
      });
      if (photoError) showErrorToast(PHOTO_FAILURE_TITLE, describeError(photoError));
    }

    void reportFailure('Couldn’t reopen your unsaved place', reopenForm());
  }, [photoService, navigation]);
}
