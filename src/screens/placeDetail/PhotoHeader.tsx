import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { CATEGORY_ICONS } from '../../constants/categories';
import { RADIUS, SIZES, SPACING } from '../../constants/layout';
import type { Place } from '../../domain/place';
import { getTintColor } from '../../domain/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePhotoImage } from '../../hooks/usePhotoImage';
import { useTheme } from '../../hooks/useTheme';
import { AddPhotoButton } from './AddPhotoButton';

const PHOTO_TO_WINDOW_HEIGHT_RATIO = 0.38;

/** Extends beneath the status bar, and `RADIUS.sheet` beneath the content that follows it. */
export function PhotoHeader({ place }: { place: Place }): ReactNode {
  const { photoId, name, category } = place;
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const windowFrame = useSafeAreaFrame();
  const backgroundColor = getTintColor(useTheme(), category);
  const { isMissing, imageProps } = usePhotoImage(photoId, 'full');

  if (photoId === null || isMissing) {
    return (
      <View style={[styles.categoryHeader, { backgroundColor, paddingTop: insets.top }]}>
        <View style={styles.categoryIcon}>
          <Icon
            name={CATEGORY_ICONS[category]}
            size={SIZES.thumbnail}
            color={category}
            isFixedSize
          />
        </View>
        <AddPhotoButton placeId={place.id} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label="View photo"
      style={{ backgroundColor, minHeight: windowFrame.height * PHOTO_TO_WINDOW_HEIGHT_RATIO }}
      onPress={() => navigation.navigate('PhotoViewer', { photoId, title: name })}
    >
      <Image {...imageProps} alt="" style={StyleSheet.absoluteFill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  categoryHeader: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingBottom: RADIUS.sheet + SPACING.xl,
  },
  // Clears the screen's back, share and edit buttons.
  categoryIcon: { marginTop: SIZES.control },
});
