import type { ReactNode } from 'react';

import type { ColorName } from '../constants/colors';
import { BORDER_WIDTH, RADIUS, SHADOWS, SPACING } from '../constants/layout';
import { createStylesHook } from '../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  /** `floating` is drawn over the map, `scrim` over a photo and `surface` over a tint. */
  variant?: 'plain' | 'floating' | 'scrim' | 'surface';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = 'text',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, styles[variant], style]}
    >
      <Icon
        name={icon}
        size={variant === 'plain' ? 'lg' : 'md'}
        color={variant === 'scrim' ? 'white' : color}
        isFixedSize
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
  plain: {},
  floating: {
    padding: SPACING.md + BORDER_WIDTH,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  scrim: { backgroundColor: colors.scrim },
  surface: { backgroundColor: colors.surface, boxShadow: SHADOWS.raised },
}));
