import { useFormContext, type UseFormReturn } from 'react-hook-form';

import type { PlaceFormValues } from '../../domain/placeForm';

export type PlaceFormApi = UseFormReturn<PlaceFormValues>;

export function usePlaceFormContext(): PlaceFormApi {
  return useFormContext<PlaceFormValues>();
}

/** Sets several fields as a user's edit. New coordinates replace any typed coordinates text. */
export function setFormValues(form: PlaceFormApi, changes: Partial<PlaceFormValues>): void {
  const values = 'lat' in changes ? { coordinatesText: null, ...changes } : changes;
  for (const [key, value] of Object.entries(values)) {
    const name = key as keyof PlaceFormValues;
    form.setValue(name, value, { shouldDirty: true });
    form.clearErrors(name);
  }
}
