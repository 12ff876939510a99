import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { AppText } from '../AppText';
import { AppTextInput, type AppTextInputProps } from '../AppTextInput';
import { FieldError } from './FieldError';
import { FieldFrame } from './FieldFrame';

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
    <View style={styles.field}>
      <AppText variant="label" color="textMuted" style={styles.caption}>
        {label}
      </AppText>
      <FieldFrame isFocused={isFocused} isInvalid={isInvalid || Boolean(error)}>
        <AppTextInput
          aria-label={label}
          accessibilityHint={error ?? hint ?? undefined}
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
        <AppText variant="caption" color="textMuted" style={styles.caption}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  input: { marginRight: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xxs },
});
