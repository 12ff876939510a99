import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../constants/colors';
import { RADIUS, SIZES, SPACING } from '../constants/layout';
import { getTintColor } from '../domain/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const ACTIONS_MIN_WIDTH = 220;

interface StatusViewProps {
  title: string;
  message?: string;
  icon?: IconName;
  color?: ColorName;
  /** An alternative to `icon`. */
  illustration?: ReactNode;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

/** A centred empty, error or not-found state. It grows to fill a scroll view's content. */
export function StatusView({
  title,
  message,
  icon,
  color = 'accent',
  illustration,
  children,
}: StatusViewProps): ReactNode {
  const theme = useTheme();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor: getTintColor(theme, color) }]}>
          <Icon name={icon} size="xxl" color={color} isFixedSize />
        </View>
      )}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color="textMuted" align="center">
            {message}
          </AppText>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.xxxl,
  },
  iconCircle: {
    width: SIZES.illustration,
    height: SIZES.illustration,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  texts: {
    width: '100%',
    maxWidth: SIZES.dialogMaxWidth,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  actions: { minWidth: ACTIONS_MIN_WIDTH, maxWidth: '100%', gap: SPACING.xs },
});
