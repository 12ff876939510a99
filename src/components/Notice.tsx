import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../constants/colors';
import { RADIUS, SPACING } from '../constants/layout';
import { getTintColor } from '../domain/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsStackedLayout } from '../hooks/useIsStackedLayout';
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

interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface NoticeProps {
  tone: keyof typeof TONES;
  title: string;
  message?: string | null;
  icon?: IconName;
  action?: NoticeAction;
  /** Drawn after `action`. */
  secondaryAction?: NoticeAction;
}

function ActionButton({ label, color, onPress }: NoticeAction & { color: ColorName }): ReactNode {
  return (
    <Touchable aria-label={label} style={styles.action} onPress={onPress}>
      <AppText variant="label" color={color} style={styles.actionLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A tinted inline message, which the screen reader announces when it appears. */
export function Notice({
  tone,
  title,
  message,
  icon,
  action,
  secondaryAction,
}: NoticeProps): ReactNode {
  const theme = useTheme();
  const isStacked = useIsStackedLayout();
  const { color, icon: toneIcon } = TONES[tone];
  const backgroundColor = getTintColor(theme, color);
  useAnnouncement(message ? `${title}. ${message}` : title);

  return (
    <View style={[styles.notice, !isStacked && styles.row, { backgroundColor }]}>
      <Icon name={icon ?? toneIcon} color={color} />
      <View style={!isStacked && [styles.rowTexts, !message && styles.singleLine]}>
        <AppText role="alert" variant="label" weight="bold" color={color}>
          {title}
        </AppText>
        {message ? (
          <AppText variant="label" weight="regular" color={color}>
            {message}
          </AppText>
        ) : null}
        {action && (
          <View style={[styles.actions, !isStacked && !message && styles.singleLineActions]}>
            <ActionButton {...action} color={color} />
            {secondaryAction && <ActionButton {...secondaryAction} color={color} />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.xs, padding: SPACING.md + SPACING.xxs, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', gap: SPACING.sm + SPACING.xxs },
  rowTexts: { flex: 1 },
  singleLine: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginBottom: -SPACING.sm,
  },
  singleLineActions: { marginTop: -SPACING.md, marginBottom: -SPACING.md },
  action: { maxWidth: '100%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
