import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import { RADIUS, SIZES } from '../constants/layout';
import type { Place } from '../domain/place';
import { usePhotoImage } from '../hooks/usePhotoImage';
import { createStylesHook } from '../hooks/useTheme';
import { CategoryTile } from './CategoryTile';

export function PlaceThumbnail({ place }: { place: Place }): ReactNode {
  const styles = useStyles();
  const { isMissing, imageProps } = usePhotoImage(place.photoId, 'thumbnail');
  if (isMissing) return <CategoryTile category={place.category} />;
  return <Image {...imageProps} alt={`Thumbnail of ${place.name}`} style={styles.thumbnail} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  thumbnail: {
    width: SIZES.thumbnail,
    height: SIZES.thumbnail,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fieldFill,
  },
}));
