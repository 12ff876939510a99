import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import type { Place } from '../../domain/place';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePhotoImage } from '../../hooks/usePhotoImage';
import { createStylesHook } from '../../hooks/useTheme';
import { CategoryHeader } from './CategoryHeader';
import { DetailToolbar, TOOLBAR_HEIGHT } from './DetailToolbar';
import { PhotoHeader } from './PhotoHeader';

const CATEGORY_HEADER_HEIGHT = 224;
const PHOTO_TO_WINDOW_HEIGHT_RATIO = 0.32;

interface DetailLayoutProps {
  place: Place;
  children: ReactNode;
}

/** A full-width header beneath the status bar, with the content sliding over it. */
export function DetailLayout({ place, children }: DetailLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useSafeAreaFrame().height;
  const navigation = useAppNavigation();
  const { isMissing, imageProps } = usePhotoImage(place.photoId, 'full');
  const [isHeaderHidden, setIsHeaderHidden] = useState(false);

  const photoId = isMissing ? null : place.photoId;
  const headerHeight = photoId
    ? windowHeight * PHOTO_TO_WINDOW_HEIGHT_RATIO
    : CATEGORY_HEADER_HEIGHT;
  const hiddenOffset = headerHeight - RADIUS.sheet - TOOLBAR_HEIGHT;

  return (
    <View style={styles.screen}>
      <DetailToolbar place={place} hasPhoto={!isMissing} isOpaque={isHeaderHidden} />
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsHeaderHidden(nativeEvent.contentOffset.y > hiddenOffset)
        }
      >
        {photoId ? (
          <PhotoHeader
            imageProps={imageProps}
            minHeight={insets.top + headerHeight}
            onPress={() => navigation.navigate('PhotoViewer', { photoId, title: place.name })}
          />
        ) : (
          <CategoryHeader place={place} minHeight={insets.top + headerHeight} />
        )}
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
