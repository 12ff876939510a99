import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Notice } from '../../components/Notice';
import { isDuplicate } from '../../domain/duplicates';
import { formatDistance } from '../../domain/formatting/format';
import { getCoordinates, getOptionalDistanceM } from '../../domain/geo';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { usePlaceFormContext } from './formValues';

const MIN_REPORTED_DISTANCE_M = 10;

export function DuplicateWarning({ ownId }: { ownId: string | undefined }): ReactNode {
  const { locale } = useServices();
  const navigation = useAppNavigation();
  const { control } = usePlaceFormContext();
  const [name, lat, lng, externalId] = useWatch({
    control,
    name: ['name', 'lat', 'lng', 'externalId'],
  });
  const { isSubmitting } = useFormState({ control });
  const entries = useAppStore('places', (state) => state.entries);

  const identity = { name, lat, lng, externalId };
  const duplicate = entries.find(
    ({ place }) => place.id !== ownId && isDuplicate(identity, place),
  )?.place;
  // Between the commit and the navigation, a new place would match itself.
  if (!duplicate || isSubmitting) return null;

  const distanceM = getOptionalDistanceM(getCoordinates({ lat, lng }), duplicate) ?? 0;
  const location =
    distanceM < MIN_REPORTED_DISTANCE_M
      ? 'in your places'
      : `${formatDistance(distanceM, locale.unitSystem)} away`;
  return (
    <Notice
      tone="warning"
      icon="copy-outline"
      title="You may have saved this already"
      message={`${duplicate.name} is ${location}.`}
      action={{
        label: 'View it',
        onPress: () => navigation.push('PlaceDetail', { placeId: duplicate.id }),
      }}
    />
  );
}
