import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { CONTENT_COLUMN, SHADOWS, SIZES, SPACING } from '../../constants/layout';
import { buildShareText } from '../../domain/links/placeLinks';
import type { Place } from '../../domain/place';
import { reportFailure } from '../../hooks/toast';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { createStylesHook } from '../../hooks/useTheme';

export const TOOLBAR_HEIGHT = SIZES.touchTarget + 2 * SPACING.sm;

interface DetailToolbarProps {
  place: Place;
  hasPhoto: boolean;
  /** True once the content has scrolled beneath the toolbar. */
  isOpaque: boolean;
}

export function DetailToolbar({ place, hasPhoto, isOpaque }: DetailToolbarProps): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const navigation = useAppNavigation();
  const { textSharing } = useServices();
  const isFocused = useIsFocused();
  const headerVariant = hasPhoto ? 'scrim' : 'surface';
  const variant = isOpaque ? 'plain' : headerVariant;

  return (
    <View style={[styles.toolbar, { paddingTop }, isOpaque && styles.opaque]}>
      {isFocused && variant === 'scrim' && <StatusBar style="light" />}
      <View style={styles.buttons}>
        <IconButton
          icon="chevron-back"
          label="Back"
          variant={variant}
          style={styles.backButton}
          onPress={() => navigation.goBack()}
        />
        <IconButton
          icon="share-outline"
          label="Share"
          variant={variant}
          onPress={() =>
            reportFailure('Couldn’t share this place', textSharing.shareText(buildShareText(place)))
          }
        />
        <IconButton
          icon="create-outline"
          label="Edit"
          variant={variant}
          onPress={() => navigation.navigate('PlaceForm', { placeId: place.id })}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  opaque: { backgroundColor: colors.background, boxShadow: SHADOWS.raised, pointerEvents: 'auto' },
  buttons: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  backButton: { marginRight: 'auto' },
}));
