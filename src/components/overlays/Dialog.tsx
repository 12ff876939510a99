import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, RADIUS, SCREEN_MARGIN, SIZES, SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A centred modal card, open while it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isStacked = useIsStackedLayout();
  useAnnouncement(title);
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.centering, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <ScrollView
          style={styles.card}
          contentContainerStyle={[styles.content, isStacked && styles.narrowPadding]}
          alwaysBounceVertical={false}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  centering: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SCREEN_MARGIN,
    pointerEvents: 'box-none',
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: SIZES.dialogMaxWidth,
    borderRadius: RADIUS.sheet,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.lg, padding: SPACING.xxl },
  narrowPadding: { paddingHorizontal: SPACING.lg },
}));
