import type { PhotoSource } from '../../types/photos';
import type { IconName } from '../Icon';

export const PHOTO_SOURCES: { source: PhotoSource; label: string; icon: IconName }[] = [
  { source: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { source: 'library', label: 'Choose from library', icon: 'images-outline' },
];
