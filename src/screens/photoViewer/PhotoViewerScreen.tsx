import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { MISSING_PHOTO_MESSAGE } from '../../constants/photoTexts';
import type { Size } from '../../domain/imageTransform';
import { usePhotoImage } from '../../hooks/usePhotoImage';
import { createStylesHook } from '../../hooks/useTheme';
import type { StackScreenProps } from '../../types/routes';
import { ZoomableView } from './ZoomableView';

export function PhotoViewerScreen({
  navigation,
  route,
}: StackScreenProps<'PhotoViewer'>): ReactNode {
  const { photoId, title } = route.params;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const viewport = useSafeAreaFrame();
  const { isMissing, imageProps } = usePhotoImage(photoId, 'full');
  const [photoSize, setPhotoSize] = useState<Size>(viewport);

  function closeViewer(): void {
    navigation.goBack();
  }

  return (
    <View style={styles.screen} onAccessibilityEscape={closeViewer}>
      <StatusBar style="light" />
      {isMissing ? (
        <AppText color="white" align="center" style={styles.message}>
          {MISSING_PHOTO_MESSAGE}
        </AppText>
      ) : (
        <ZoomableView layout={{ viewport, photo: photoSize }} onDismiss={closeViewer}>
          <Image
            {...imageProps}
            accessible
            accessibilityLabel={`Photo of ${title}`}
            contentFit="contain"
            allowDownscaling={false}
            draggable={false}
            style={styles.photo}
            onLoad={({ source }) => setPhotoSize({ width: source.width, height: source.height })}
          />
        </ZoomableView>
      )}
      <IconButton
        icon="close"
        label="Close photo"
        variant="scrim"
        style={[styles.closeButton, { top: insets.top, left: insets.left }]}
        onPress={closeViewer}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: colors.black },
  photo: { flex: 1 },
  message: { padding: SCREEN_MARGIN },
  closeButton: { position: 'absolute', marginTop: SPACING.sm, marginLeft: SPACING.lg },
}));
