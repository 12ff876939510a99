import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/layout';
import { formatCount, formatInteger } from '../domain/format';
import type { Progress } from '../services/backup/progress';
import { AppText } from './AppText';
import { Card } from './Card';
import { ProgressBar } from './ProgressBar';

interface PhotoProgressProps {
  title: string;
  /** Null until the first photo has been copied. */
  progress: Progress | null;
}

/** The progress of a backup or a restore, whose duration depends on the number of photos. */
export function PhotoProgress({ title, progress }: PhotoProgressProps): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText variant="section">{title}</AppText>
      <ProgressBar
        label={title}
        fraction={progress ? progress.completedCount / progress.totalCount : 0}
      />
      <AppText variant="caption" color="textMuted">
        {progress
          ? `${formatInteger(progress.completedCount)} of ${formatCount(progress.totalCount, 'photo')}`
          : 'Reading your places'}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
