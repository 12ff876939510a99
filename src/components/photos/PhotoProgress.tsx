import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatCount, formatInteger } from '../../domain/formatting/format';
import type { Progress } from '../../services/backup/progress';
import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

interface PhotoProgressProps {
  /** Null until the first photo has been copied. */
  progress: Progress | null;
}

/** The progress of a backup or a restore, whose duration depends on the number of photos. */
export function PhotoProgress({ progress }: PhotoProgressProps): ReactNode {
  return (
    <View style={styles.container}>
      <ProgressBar
        label="Photos copied"
        fraction={progress ? progress.completedCount / progress.totalCount : 0}
      />
      <AppText variant="caption" color="textMuted" align="center">
        {progress
          ? `${formatInteger(progress.completedCount)} of ${formatCount(progress.totalCount, 'photo')}`
          : 'Reading your places'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
