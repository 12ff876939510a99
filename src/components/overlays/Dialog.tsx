import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, RADIUS, SCREEN_MARGIN, SIZES, SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsStackedLayout } from '../../hooks/useIsStackedLayout';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../AppText';
import { ButtonRow } from '../layout/ButtonRow';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message: string;
  onClose: () => void;
  /** The buttons, which stay in view while a long message scrolls. */
  children: ReactNode;
}

/** A centred modal card, open while it is mounted. */
export function Dialog({ title, message, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useIsStackedLayout() ? SPACING.lg : SPACING.xxl;
  useAnnouncement(title);
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={[styles.centering, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={styles.card}>
          <ScrollView
            style={styles.scrollView}
            contentContainerStyle={[styles.content, { paddingHorizontal }]}
            alwaysBounceVertical={false}
          >
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText color="textMuted">{message}</AppText>
          </ScrollView>
          <View style={[styles.buttons, { paddingHorizontal }]}>
            <ButtonRow>{children}</ButtonRow>
          </View>
        </View>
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
    flexShrink: 1,
    overflow: 'hidden',
    width: '100%',
    maxWidth: SIZES.dialogMaxWidth,
    borderRadius: RADIUS.sheet,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingTop: SPACING.xxl },
  buttons: { paddingVertical: SPACING.xl },
}));
