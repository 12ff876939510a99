import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import type { Place } from '../../domain/place';
import { createStylesHook } from '../../hooks/useTheme';
import { CategoryHeader } from './CategoryHeader';
import { DetailToolbar, TOOLBAR_HEIGHT } from './DetailToolbar';

const HEADER_HEIGHT = 200;

interface DetailLayoutProps {
  place: Place;
  children: ReactNode;
}

/** A full-width header beneath the status bar, with the content sliding over it. */
export function DetailLayout({ place, children }: DetailLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isHeaderHidden, setIsHeaderHidden] = useState(false);
  const hiddenOffset = HEADER_HEIGHT - RADIUS.sheet - TOOLBAR_HEIGHT;

  return (
    <View style={styles.screen}>
      <DetailToolbar place={place} isOpaque={isHeaderHidden} />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeaderHidden(nativeEvent.contentOffset.y > hiddenOffset)
        }
      >
        <CategoryHeader category={place.category} height={insets.top + HEADER_HEIGHT} />
        <View style={styles.body}>
          <View style={[styles.column, { paddingBottom: insets.bottom + SPACING.lg }]}>
            {children}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: {
    marginTop: -RADIUS.sheet,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
  column: { ...CONTENT_COLUMN, gap: SPACING.lg, padding: SCREEN_MARGIN },
}));
