import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SHADOWS, SIZES, SPACING } from '../../constants/layout';
import { createStylesHook } from '../../hooks/useTheme';

export type FieldVariant = 'outlined' | 'filled' | 'floating';

interface FieldFrameProps {
  variant?: FieldVariant;
  isFocused: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

/** The row, border and focus state around an `AppTextInput`. */
export function FieldFrame({
  variant = 'outlined',
  isFocused,
  isInvalid,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        styles[variant],
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.control,
    paddingLeft: SPACING.lg - BORDER_WIDTH,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outlined: {},
  filled: { borderColor: colors.fieldFill, backgroundColor: colors.fieldFill },
  floating: { boxShadow: SHADOWS.floating },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: BORDER_WIDTH,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
}));
