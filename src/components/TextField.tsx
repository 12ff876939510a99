import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/layout';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';
import { FieldFrame } from './FieldFrame';
import { Section } from './Section';

interface TextFieldProps extends Omit<AppTextInputProps, 'onFocus'> {
  label: string;
  error?: string | null;
  /** Marks the field when the message is shown elsewhere. */
  isInvalid?: boolean;
  hint?: string | null;
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  isInvalid,
  hint,
  trailing,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Section title={label}>
      <FieldFrame isFocused={isFocused} isInvalid={isInvalid || Boolean(error)}>
        <AppTextInput
          aria-label={label}
          {...inputProps}
          style={[styles.input, style]}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </FieldFrame>
      {error ? <FieldError message={error} /> : null}
      {hint ? (
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
    </Section>
  );
}

const styles = StyleSheet.create({
  input: { marginRight: SPACING.sm },
  hint: { paddingHorizontal: SPACING.xxs },
});
