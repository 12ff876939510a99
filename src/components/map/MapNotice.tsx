import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { MapCard } from './MapCard';

interface MapNoticeProps {
  title: string;
  message: string;
  /** Puts `children` below the text at every text size. */
  isStacked?: boolean;
  /** The buttons that offer the next step. */
  children?: ReactNode;
}

export function MapNotice({ title, message, isStacked, children }: MapNoticeProps): ReactNode {
  const { isLargeText } = useTheme();
  useAnnouncement(title);

  return (
    <MapCard>
      <View style={[styles.notice, !isStacked && !isLargeText && styles.row]}>
        <View style={styles.texts}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {message}
          </AppText>
        </View>
        {children}
      </View>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, gap: SPACING.xxs },
});
