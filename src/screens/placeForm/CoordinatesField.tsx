import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { parseCoordinatePair } from '../../domain/coordinateText';
import { formatCoordinates } from '../../domain/format';
import { setFormValues, usePlaceFormContext } from './formValues';
import { InputRow } from './InputRow';

export function CoordinatesField(): ReactNode {
  const form = usePlaceFormContext();
  const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
  const {
    field: { ref, value: typedText },
    fieldState,
  } = useController({ control: form.control, name: 'coordinatesText' });
  const formattedText = lat === null || lng === null ? '' : formatCoordinates({ lat, lng });

  function handleChangeText(coordinatesText: string): void {
    const coordinates = parseCoordinatePair(coordinatesText) ?? { lat: null, lng: null };
    setFormValues(form, { ...coordinates, coordinatesText });
  }

  return (
    <InputRow
      ref={ref}
      icon="pin-outline"
      label="Coordinates"
      autoCapitalize="none"
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      value={typedText ?? formattedText}
      error={fieldState.error?.message}
      onChangeText={handleChangeText}
    />
  );
}
