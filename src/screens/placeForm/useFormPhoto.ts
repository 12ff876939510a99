import { useEffect, useEffectEvent, useRef } from 'react';
import { useWatch } from 'react-hook-form';

import { DEFAULT_PLACE_FIELDS, type Place } from '../../domain/place';
import type { PlaceDraft } from '../../domain/placeDraft';
import { getChangedFields } from '../../domain/placeForm';
import { usePhotoPicker, type PhotoPickerState } from '../../hooks/usePhotoPicker';
import { useServices } from '../../hooks/useServices';
import type { PhotoSource } from '../../types/photos';
import { setFormValues, type PlaceFormApi } from './formValues';

export interface FormPhoto extends PhotoPickerState {
  photoId: string | null;
  removePhoto: () => void;
}

/** Edits the form's `photoId`. When the form closes, the photos that it did not save are deleted. */
export function useFormPhoto(form: PlaceFormApi, savedPlace: Place | null): FormPhoto {
  const { photoService } = useServices();
  const photoId = useWatch({ control: form.control, name: 'photoId' });
  const usedPhotoIdsRef = useRef([photoId]);
  const lastPickRef = useRef(Promise.resolve());

  function getDraft(): PlaceDraft {
    const changes = getChangedFields(savedPlace ?? DEFAULT_PLACE_FIELDS, form.getValues());
    return { placeId: savedPlace?.id ?? null, changes };
  }

  function setPhotoId(newPhotoId: string | null): void {
    usedPhotoIdsRef.current.push(newPhotoId);
    setFormValues(form, { photoId: newPhotoId });
  }

  const picker = usePhotoPicker(getDraft, setPhotoId);

  function pickPhoto(source: PhotoSource): Promise<void> {
    lastPickRef.current = picker.pickPhoto(source);
    return lastPickRef.current;
  }

  function removePhoto(): void {
    picker.clearError();
    setPhotoId(null);
  }

  const discardUnsavedPhotos = useEffectEvent(async () => {
    // If Android destroyed the activity, the pick never settles and the draft keeps its photo.
    await lastPickRef.current;
    await photoService.discardPhotos(usedPhotoIdsRef.current.filter((id) => id !== null));
  });

  useEffect(() => () => void discardUnsavedPhotos(), []);

  return { ...picker, photoId, pickPhoto, removePhoto };
}
