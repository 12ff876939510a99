import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { RADIUS, SPACING } from '../../../constants/layout';
import { MISSING_PHOTO_MESSAGE } from '../../../constants/photoTexts';
import { usePhotoImage } from '../../../hooks/usePhotoImage';
import { createStylesHook } from '../../../hooks/useTheme';

const PREVIEW_MIN_HEIGHT = 200;

interface PhotoPreviewProps {
  photoId: string;
  isBusy: boolean;
  onReplace: () => void;
  onRemove: () => void;
}

export function PhotoPreview({
  photoId,
  isBusy,
  onReplace,
  onRemove,
}: PhotoPreviewProps): ReactNode {
  const styles = useStyles();
  const { isMissing, imageProps } = usePhotoImage(photoId, 'full');

  return (
    <View style={styles.frame}>
      {isMissing ? (
        <View style={styles.missingPhoto}>
          <Icon name="image-outline" size="xl" color="textMuted" isFixedSize />
          <AppText variant="label" weight="regular" color="textMuted" align="center">
            {MISSING_PHOTO_MESSAGE}
          </AppText>
        </View>
      ) : (
        <Image
          {...imageProps}
          accessible
          accessibilityLabel="Attached photo"
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={styles.actions}>
        {isBusy ? (
          <Button label="Adding photo…" variant="scrim" isCompact isBusy />
        ) : (
          <>
            <Button
              label="Replace"
              aria-label="Replace photo"
              icon="camera"
              variant="scrim"
              isCompact
              onPress={onReplace}
            />
            <Button
              label="Remove"
              aria-label="Remove photo"
              icon="trash"
              variant="scrim"
              isCompact
              onPress={onRemove}
            />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    justifyContent: 'flex-end',
    minHeight: PREVIEW_MIN_HEIGHT,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.fieldFill,
  },
  missingPhoto: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.lg,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
}));
