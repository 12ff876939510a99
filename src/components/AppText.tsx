import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../constants/colors';
import type { FontWeight, TextVariant } from '../constants/typography';
import { getFontStyle } from '../domain/theme';
import { useTheme } from '../hooks/useTheme';

interface AppTextProps extends Omit<TextProps, 'allowFontScaling' | 'numberOfLines'> {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** The only text component. The theme's scale already includes the system font scale. */
export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  align = 'left',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = useTheme();
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[
        getFontStyle(theme, variant, weight),
        { color: theme.colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
    />
  );
}
