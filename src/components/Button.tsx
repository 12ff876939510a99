import type { ReactNode } from 'react';

import type { ColorName } from '../constants/colors';
import { BORDER_WIDTH, OPACITY, RADIUS, SIZES, SPACING } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  filled: 'onAccent',
  filledDanger: 'onAccent',
  outlined: 'text',
  scrim: 'white',
  text: 'accent',
  textDanger: 'danger',
} as const satisfies Record<string, ColorName>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** A smaller pill, for headers and rows. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'filled',
  icon,
  isCompact = false,
  isBusy = false,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...touchableProps}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 'sm' : 'md'} color={color} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={color}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.control,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  filled: { backgroundColor: colors.accent },
  filledDanger: { backgroundColor: colors.danger },
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  scrim: { backgroundColor: colors.scrim },
  text: {},
  textDanger: {},
  compact: {
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  disabled: { opacity: OPACITY.disabled },
}));
