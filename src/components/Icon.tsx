import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '../constants/colors';
import { ICON_SIZES } from '../constants/layout';
import { useTheme } from '../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES | number;
  color?: ColorName;
  /** For an icon in a container of fixed size. An icon beside text scales with the text. */
  isFixedSize?: boolean;
}

export function Icon({ name, size = 'md', color = 'text', isFixedSize }: IconProps): ReactNode {
  const { colors, textScale } = useTheme();
  const baseSize = typeof size === 'number' ? size : ICON_SIZES[size];
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={isFixedSize ? baseSize : Math.round(baseSize * textScale)}
      color={colors[color]}
    />
  );
}
