import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../constants/layout';
import { getTintColor } from '../domain/theme';
import { useIsStackedLayout } from '../hooks/useIsStackedLayout';
import { createStylesHook } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Card } from './layout/Card';

interface FileCardProps {
  /** What the file holds, for example "24 places". */
  title: string;
  fileName: string;
  detail?: string;
}

export function FileCard({ title, fileName, detail }: FileCardProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  return (
    <Card style={styles.card}>
      {!isStacked && (
        <View style={styles.tile}>
          <Icon name="document-text" size="lg" color="accent" isFixedSize />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="section">{title}</AppText>
        <AppText variant="caption" color="textMuted">
          {detail ? `${fileName}\n${detail}` : fileName}
        </AppText>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((theme) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  tile: {
    width: SIZES.control,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: getTintColor(theme, 'accent'),
  },
  texts: { flex: 1, gap: SPACING.xxs },
}));
