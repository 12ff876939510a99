import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/layout/Section';
import { PhotoErrorNotice } from '../../../components/photos/PhotoErrorNotice';
import { PHOTO_SOURCES } from '../../../components/photos/photoSources';
import { PhotoSourceSheet } from '../../../components/photos/PhotoSourceSheet';
import { Spinner } from '../../../components/Spinner';
import { Touchable } from '../../../components/Touchable';
import { BORDER_WIDTH, RADIUS, SIZES, SPACING } from '../../../constants/layout';
import { createStylesHook } from '../../../hooks/useTheme';
import type { PhotoSource } from '../../../types/photos';
import type { FormPhoto } from '../useFormPhoto';
import { PhotoPreview } from './PhotoPreview';

interface SourceTilesProps {
  isBusy: boolean;
  onSelect: (source: PhotoSource) => void;
}

function SourceTiles({ isBusy, onSelect }: SourceTilesProps): ReactNode {
  const styles = useStyles();
  if (isBusy) {
    return (
      <View style={styles.tile}>
        <Spinner />
        <AppText variant="label" color="textMuted">
          Adding photo…
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.tiles}>
      {PHOTO_SOURCES.map(({ source, label, icon }) => (
        <Touchable
          key={source}
          aria-label={label}
          style={[styles.tile, styles.sourceTile]}
          onPress={() => onSelect(source)}
        >
          <Icon name={icon} size="lg" color="accent" />
          <AppText variant="label" align="center">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

export function PhotoField({ photo }: { photo: FormPhoto }): ReactNode {
  const { photoId, isBusy, error, pickPhoto, removePhoto } = photo;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Section title="Photo">
      <PhotoErrorNotice error={error} />
      {photoId === null ? (
        <SourceTiles isBusy={isBusy} onSelect={pickPhoto} />
      ) : (
        <PhotoPreview
          photoId={photoId}
          isBusy={isBusy}
          onReplace={() => setIsSheetOpen(true)}
          onRemove={removePhoto}
        />
      )}
      {isSheetOpen && (
        <PhotoSourceSheet
          title="Replace photo"
          onSelect={pickPhoto}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}

const useStyles = createStylesHook(({ colors, isLargeText }) => ({
  tiles: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.sm },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.illustration,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  sourceTile: isLargeText ? {} : { flex: 1 },
}));
