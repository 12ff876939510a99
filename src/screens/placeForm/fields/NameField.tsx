import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '../../../components/inputs/TextField';
import type { PlaceFormValues } from '../../../domain/placeForm';

export function NameField(): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<PlaceFormValues, 'name'>({ name: 'name' });
  return (
    <TextField
      ref={ref}
      label="Name"
      placeholder="Place name"
      autoCapitalize="words"
      enterKeyHint="done"
      // A long name wraps, and Return still closes the keyboard.
      multiline
      submitBehavior="blurAndSubmit"
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
    />
  );
}
