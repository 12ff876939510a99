import type { ReactNode, Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { SIZES, SPACING } from '../constants/layout';
import { getFontStyle } from '../domain/theme';
import { createStylesHook, useTheme } from '../hooks/useTheme';

export interface AppTextInputProps extends Omit<TextInputProps, 'allowFontScaling'> {
  ref?: Ref<TextInput>;
}

/** The only input component. It fills a row; its parent draws the border and the focus state. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactNode {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS takes both colours from this prop. Android would paint it opaque behind a selection.
      selectionColor={Platform.OS === 'ios' ? colors.accent : undefined}
      keyboardAppearance={scheme}
      {...inputProps}
      allowFontScaling={false}
      style={[styles.input, inputProps.multiline && styles.multiline, style]}
    />
  );
}

const useStyles = createStylesHook((theme) => {
  // On iOS, lineHeight moves the text of a single-line input off centre.
  const { lineHeight, ...fontStyle } = getFontStyle(theme, 'body');
  return {
    input: {
      ...fontStyle,
      flex: 1,
      minWidth: 0,
      minHeight: SIZES.touchTarget,
      paddingVertical: SPACING.md,
      paddingHorizontal: 0,
      color: theme.colors.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { lineHeight, textAlignVertical: 'top' },
  };
});
