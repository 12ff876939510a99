import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import type { Place, PlaceFields } from '../../domain/place';
import {
  getInitialFormValues,
  placeFormSchema,
  type PlaceFormValues,
} from '../../domain/placeForm';
import { reportFailure } from '../../hooks/toast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useOwnScreen } from '../../hooks/useOwnScreen';
import { useRevealPlace } from '../../hooks/useRevealPlace';
import { useServices } from '../../hooks/useServices';
import type { PlaceFormParams } from '../../types/routes';
import type { PlaceFormApi } from './formValues';

interface PlaceFormControls {
  form: PlaceFormApi;
  submitForm: (onInvalid: () => void) => Promise<void>;
}

/** Owns the form's values, saving, and the confirmation before unsaved changes are discarded. */
export function usePlaceForm(
  savedPlace: Place | null,
  { initialFields, isDraft = false }: PlaceFormParams,
): PlaceFormControls {
  const { placeService, haptics } = useServices();
  const navigation = useAppNavigation();
  const { revealScreen } = useOwnScreen();
  const requestConfirmation = useConfirmation();
  const revealPlace = useRevealPlace();
  // A ref, because the second tap of a double tap arrives before the next render.
  const saveStatusRef = useRef<'unsaved' | 'saving' | 'saved'>('unsaved');

  const form = useForm<PlaceFormValues>({
    defaultValues: getInitialFormValues(savedPlace, initialFields),
    resolver: zodResolver(placeFormSchema),
  });
  const { isDirty } = useFormState({ control: form.control });

  function confirmDiscard(): Promise<boolean> {
    // Over another place's detail screen, the question would seem to be about that place.
    revealScreen();
    return requestConfirmation({
      title: savedPlace ? 'Discard your changes?' : 'Discard this place?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty || isDraft, async ({ data }) => {
    if (saveStatusRef.current === 'saving') return;
    const canLeave = saveStatusRef.current === 'saved' || (await confirmDiscard());
    if (canLeave) navigation.dispatch(data.action);
  });

  /** Resolves to the id of the saved place. */
  async function commitFields(fields: PlaceFields): Promise<string> {
    if (savedPlace) {
      await placeService.saveEdit(savedPlace, fields);
      return savedPlace.id;
    }
    const { id } = await placeService.addPlace(fields);
    revealPlace(id);
    return id;
  }

  async function commitAndLeave(fields: PlaceFields): Promise<void> {
    const placeId = await commitFields(fields);
    saveStatusRef.current = 'saved';
    haptics.playSuccess();
    revealScreen();
    // An unchanged form can be closed while it is saving.
    if (!navigation.isFocused()) return;
    if (savedPlace) navigation.popTo('PlaceDetail', { placeId });
    else navigation.replace('PlaceDetail', { placeId });
  }

  async function saveFields(fields: PlaceFields): Promise<void> {
    if (saveStatusRef.current !== 'unsaved') return;
    saveStatusRef.current = 'saving';
    const isSaved = await reportFailure('Couldn’t save this place', commitAndLeave(fields));
    if (!isSaved) saveStatusRef.current = 'unsaved';
  }

  return { form, submitForm: (onInvalid) => form.handleSubmit(saveFields, onInvalid)() };
}
