import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppTextInput, type AppTextInputProps } from '../../../components/AppTextInput';
import { Icon, type IconName } from '../../../components/Icon';
import { FieldError } from '../../../components/inputs/FieldError';
import { SIZES, SPACING } from '../../../constants/layout';
import { useIsStackedLayout } from '../../../hooks/useIsStackedLayout';

interface InputRowProps extends Omit<AppTextInputProps, 'onFocus' | 'onBlur'> {
  icon: IconName;
  label: string;
  error?: string;
}

/** An input that is a row of a `RowGroup`. */
export function InputRow({ icon, label, error, ...inputProps }: InputRowProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const isStacked = useIsStackedLayout();
  return (
    <View style={[styles.container, error ? styles.withError : null]}>
      <View style={styles.row}>
        {!isStacked && <Icon name={icon} color={isFocused ? 'accent' : 'textMuted'} />}
        <AppTextInput
          aria-label={label}
          placeholder={label}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  withError: { paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: SIZES.control },
});
