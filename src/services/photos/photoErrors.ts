import { isStorageFullError, UserFacingError } from '../../domain/errors';
import type { PhotoSource } from '../../types/photos';

const PERMISSION_MESSAGES: Record<PhotoSource, string> = {
  camera:
    'Allow Someplace to use the camera in your phone’s settings, or choose from your library.',
  library: 'Allow Someplace to use your photos in your phone’s settings, or take a photo.',
};

/** The user can grant the permission in the system settings. */
export class PhotoPermissionError extends UserFacingError {
  constructor(readonly source: PhotoSource) {
    super(PERMISSION_MESSAGES[source]);
  }
}

/** Native decoding errors name no cause, so anything but a full disk is an unreadable image. */
export function convertImageError(error: unknown): unknown {
  if (isStorageFullError(error)) return error;
  return new UserFacingError('That picture can’t be opened. Try a different one.');
}

/** Maps the `code` of an expo-image-picker rejection to an error for the user. */
export function convertPickerError(error: unknown, source: PhotoSource): unknown {
  switch (error instanceof Error && 'code' in error ? error.code : null) {
    case 'ERR_MISSING_CAMERA_PERMISSION':
    case 'ERR_USER_REJECTED_PERMISSIONS':
      return new PhotoPermissionError(source);
    case 'ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT':
      return new UserFacingError('No camera is available. Choose from your library instead.');
    default:
      return convertImageError(error);
  }
}
