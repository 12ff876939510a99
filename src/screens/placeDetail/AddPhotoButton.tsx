import { useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { PhotoErrorNotice } from '../../components/photos/PhotoErrorNotice';
import { PhotoSourceSheet } from '../../components/photos/PhotoSourceSheet';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useServices } from '../../hooks/useServices';

/** Adds a photo to a saved place without opening the form. */
export function AddPhotoButton({ placeId }: { placeId: string }): ReactNode {
  const { placeService, photoService } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function savePhoto(photoId: string): Promise<void> {
    await placeService.updatePlace(placeId, { photoId }).catch(async (saveError) => {
      await photoService.discardPhotos([photoId]);
      throw saveError;
    });
  }

  const picker = usePhotoPicker(() => ({ placeId, changes: {} }), savePhoto);

  function closeSheet(): void {
    setIsSheetOpen(false);
    picker.clearError();
  }

  return (
    <>
      <Button
        label={picker.isBusy ? 'Adding photo…' : 'Add a photo'}
        icon="camera-outline"
        variant="outlined"
        isCompact
        isBusy={picker.isBusy}
        onPress={() => setIsSheetOpen(true)}
      />
      {(isSheetOpen || picker.error !== null) && (
        <PhotoSourceSheet title="Add a photo" onSelect={picker.pickPhoto} onClose={closeSheet}>
          <PhotoErrorNotice error={picker.error} />
        </PhotoSourceSheet>
      )}
    </>
  );
}
