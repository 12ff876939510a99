import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { AppTextInput, type AppTextInputProps } from '../AppTextInput';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { FieldFrame, type FieldVariant } from './FieldFrame';

interface SearchFieldProps extends Omit<AppTextInputProps, 'onFocus' | 'onBlur' | 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  variant?: FieldVariant;
  trailing?: ReactNode;
}

export function SearchField({
  label,
  variant = 'filled',
  trailing,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const isStacked = useIsStackedLayout();
  return (
    <FieldFrame variant={variant} isFocused={isFocused}>
      {!isStacked && <Icon name="search-outline" color="textMuted" />}
      <AppTextInput
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
        style={!isStacked && styles.besideIcon}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {inputProps.value !== '' && (
        <Touchable
          aria-label="Clear search"
          style={styles.clearButton}
          onPress={() => inputProps.onChangeText('')}
        >
          <Icon name="close-circle" color="textMuted" isFixedSize />
        </Touchable>
      )}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  besideIcon: { marginLeft: SPACING.sm },
  clearButton: { alignItems: 'center', justifyContent: 'center' },
});
