import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/layout';
import { getTintColor } from '../domain/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  info: { color: 'textMuted', icon: 'information-circle' },
  success: { color: 'success', icon: 'checkmark-circle' },
  warning: { color: 'warning', icon: 'warning' },
  danger: { color: 'danger', icon: 'alert-circle' },
} as const satisfies Record<string, { color: ColorName; icon: IconName }>;

interface NoticeProps {
  tone: keyof typeof TONES;
  title: string;
  message?: string | null;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A tinted inline message, which the screen reader announces when it appears. */
export function Notice({ tone, title, message, icon, action }: NoticeProps): ReactNode {
  const theme = useTheme();
  const { color, icon: toneIcon } = TONES[tone];
  useAnnouncement(message ? `${title}. ${message}` : title);

  return (
    <View style={[styles.notice, { backgroundColor: getTintColor(theme, color) }]}>
      <Icon name={icon ?? toneIcon} color={color} />
      <View style={styles.texts}>
        <AppText role="alert" variant="label" weight="bold" color={color}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="label" weight="regular" color={color}>
            {message}
          </AppText>
        ) : null}
        {action && (
          <Touchable aria-label={action.label} style={styles.action} onPress={action.onPress}>
            <AppText variant="label" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.sm + SPACING.xxs,
    padding: SPACING.md + SPACING.xxs,
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1 },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
