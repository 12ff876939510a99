import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { CATEGORY_ICONS } from '../../constants/categories';
import { RADIUS, SCREEN_MARGIN, SIZES, SPACING } from '../../constants/layout';
import { MISSING_PHOTO_MESSAGE } from '../../constants/photoTexts';
import type { Place } from '../../domain/place';
import { getTintColor } from '../../domain/theme';
import { useTheme } from '../../hooks/useTheme';
import { AddPhotoButton } from './AddPhotoButton';
import { TOOLBAR_HEIGHT } from './DetailToolbar';

interface CategoryHeaderProps {
  place: Place;
  minHeight: number;
}

export function CategoryHeader({ place, minHeight }: CategoryHeaderProps): ReactNode {
  const { id, category, photoId } = place;
  const backgroundColor = getTintColor(useTheme(), category);
  const paddingTop = useSafeAreaInsets().top + TOOLBAR_HEIGHT - SPACING.sm;
  return (
    <View style={[styles.header, { minHeight, paddingTop, backgroundColor }]}>
      <Icon name={CATEGORY_ICONS[category]} size={SIZES.thumbnail} color={category} isFixedSize />
      {photoId === null ? (
        <AddPhotoButton placeId={id} />
      ) : (
        <AppText variant="label" weight="regular" align="center">
          {MISSING_PHOTO_MESSAGE}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: RADIUS.sheet + SPACING.xl,
  },
});
