import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '../constants/colors';
import { useTheme } from '../hooks/useTheme';

interface SpinnerProps {
  color?: ColorName;
  size?: 'small' | 'large';
}

/** Hidden from screen readers: the text beside it names what is in progress. */
export function Spinner({ color = 'accent', size = 'small' }: SpinnerProps): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator aria-hidden size={size} color={colors[color]} />;
}
