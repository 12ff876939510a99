import { useState, type ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { Screen } from '../../components/layout/Screen';
import { ScreenContent } from '../../components/layout/ScreenContent';
import { PlaceNotFound } from '../../components/places/PlaceNotFound';
import type { Place } from '../../domain/place';
import { usePlace } from '../../hooks/usePlace';
import type { PlaceFormParams, StackScreenProps } from '../../types/routes';
import { DeletedPlaceNotice } from './DeletedPlaceNotice';
import { DuplicateWarning } from './DuplicateWarning';
import { NoteField } from './fields/NoteField';
import { PhotoField } from './fields/PhotoField';
import { ReminderField } from './fields/ReminderField';
import { FormHeader } from './FormHeader';
import { FormTabs } from './FormTabs';
import { ManualTab } from './ManualTab';
import { SearchTab } from './SearchTab';
import { useFormPhoto } from './useFormPhoto';
import { useFormSearch } from './useFormSearch';
import { useMyLocation } from './useMyLocation';
import { usePlaceForm } from './usePlaceForm';

interface PlaceFormProps {
  savedPlace: Place | null;
  params: PlaceFormParams;
}

export function PlaceFormScreen({ route }: StackScreenProps<'PlaceForm'>): ReactNode {
  const params = route.params ?? {};
  // The form compares against the place as it was on opening, even if a sync changes it.
  const [savedPlace] = useState(usePlace(params.placeId));
  if (params.placeId && !savedPlace) return <PlaceNotFound />;
  return <PlaceForm savedPlace={savedPlace} params={params} />;
}

function PlaceForm({ savedPlace, params }: PlaceFormProps): ReactNode {
  const { form, submitForm } = usePlaceForm(savedPlace, params);
  const formSearch = useFormSearch(form, savedPlace, params);
  const photo = useFormPhoto(form, savedPlace);
  const myLocation = useMyLocation(form);
  const areFieldsVisible = formSearch.tab === 'manual' || formSearch.hasSelectedResult;

  async function handleSave(): Promise<void> {
    if (await myLocation.confirmSave()) await submitForm(() => formSearch.setTab('manual'));
  }

  return (
    <FormProvider {...form}>
      <Screen>
        <FormHeader
          title={savedPlace ? 'Edit place' : 'Add place'}
          canSave={areFieldsVisible && !photo.isBusy}
          onSave={handleSave}
        />
        <ScreenContent>
          <FormTabs formSearch={formSearch} />
          {savedPlace && <DeletedPlaceNotice savedPlace={savedPlace} />}
          {areFieldsVisible && <DuplicateWarning ownId={savedPlace?.id} />}
          {formSearch.tab === 'search' ? (
            <SearchTab formSearch={formSearch} />
          ) : (
            <ManualTab myLocation={myLocation} />
          )}
          {areFieldsVisible && (
            <>
              <NoteField />
              <PhotoField photo={photo} />
              <ReminderField isVisited={savedPlace?.visited ?? false} />
            </>
          )}
        </ScreenContent>
      </Screen>
    </FormProvider>
  );
}
