import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { TextField } from '../../../components/inputs/TextField';
import { NOTE_MAX_LENGTH } from '../../../constants/limits';
import { formatInteger } from '../../../domain/formatting/format';
import type { PlaceFormValues } from '../../../domain/placeForm';
import { useTheme } from '../../../hooks/useTheme';

const COUNTER_MIN_LENGTH = NOTE_MAX_LENGTH * 0.9;
const MIN_HEIGHT = 92;

/** It has no `maxLength`, which would silently cut pasted text. */
export function NoteField(): ReactNode {
  const { textScale } = useTheme();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<PlaceFormValues, 'note'>({ name: 'note' });
  const counter = `${formatInteger(value.length)} of ${formatInteger(NOTE_MAX_LENGTH)} characters`;
  return (
    <TextField
      ref={ref}
      label="Note"
      placeholder="Why go? What to order?"
      multiline
      value={value}
      hint={value.length >= COUNTER_MIN_LENGTH ? counter : null}
      error={fieldState.error?.message}
      isInvalid={value.length > NOTE_MAX_LENGTH}
      style={{ minHeight: MIN_HEIGHT * textScale }}
      onChangeText={onChange}
    />
  );
}
