import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import type { Place } from '../../domain/place';
import { usePhotoImage } from '../../hooks/usePhotoImage';
import { CategoryTile } from './CategoryTile';

/** The category tile, which the photo's thumbnail covers once it has loaded. */
export function PlaceThumbnail({ place }: { place: Place }): ReactNode {
  const { isMissing, imageProps } = usePhotoImage(place.photoId, 'thumbnail');
  return (
    <View>
      <CategoryTile category={place.category} />
      {!isMissing && (
        <Image
          {...imageProps}
          accessibilityLabel={`Thumbnail of ${place.name}`}
          style={[StyleSheet.absoluteFill, styles.thumbnail]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: RADIUS.control },
});
