import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import type { PlaceFormValues } from '../../../domain/placeForm';
import { InputRow } from './InputRow';

export function AddressField(): ReactNode {
  const {
    field: { value, onChange },
  } = useController<PlaceFormValues, 'address'>({ name: 'address' });
  return (
    <InputRow
      icon="home-outline"
      label="Address"
      autoCapitalize="words"
      enterKeyHint="done"
      multiline
      submitBehavior="blurAndSubmit"
      value={value ?? ''}
      onChangeText={(text) => onChange(text || null)}
    />
  );
}
