import type { ImageProps } from 'expo-image';
import { useState, useSyncExternalStore } from 'react';

import type { Unsubscribe } from '../domain/emitter';
import type { PhotoVariant } from '../services/photos/photoImages';
import { useServices } from './useServices';

interface PhotoImage {
  /** True when there is no photo, or its file is absent or unreadable. False while it loads. */
  isMissing: boolean;
  imageProps: ImageProps;
}

export function usePhotoImage(photoId: string | null, variant: PhotoVariant): PhotoImage {
  const { photoService } = useServices();
  const [unreadableUri, setUnreadableUri] = useState<string | null>(null);

  function subscribe(listener: () => void): Unsubscribe {
    return photoId === null ? () => undefined : photoService.watchUri(photoId, variant, listener);
  }

  const uri = useSyncExternalStore(subscribe, () =>
    photoId === null ? null : photoService.getUri(photoId, variant),
  );

  return {
    isMissing: uri === null || uri === unreadableUri,
    imageProps: {
      source: uri,
      recyclingKey: photoId,
      // The default disk cache would keep a copy of a deleted photo.
      cachePolicy: 'memory',
      onError: () => setUnreadableUri(uri ?? null),
    },
  };
}
