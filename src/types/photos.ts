import type { ImageTransform, Size } from '../domain/imageTransform';

export type PhotoSource = 'camera' | 'library';

/** Every returned URI names a copy in the cache directory, which the caller deletes. */
export interface PhotoPicker {
  /** Prompts if the system still allows it. Returns whether the permission is granted. */
  requestCameraPermission(): Promise<boolean>;
  /** Returns null when the user cancels. Never settles if Android destroys the activity. */
  pickImage(source: PhotoSource): Promise<string | null>;
  /** Returns, once, the result of an interrupted `pickImage` call, if the module kept it. */
  consumePendingImage(): Promise<string | null>;
}

export interface JpegOptions {
  /** From 0 to 1. */
  quality: number;
  /** Receives the size of the decoded, upright image. */
  getTransform: (size: Size) => ImageTransform;
}

export interface ImageManipulator {
  /**
   * Applies the EXIF orientation and encodes only the pixels, into a file in the cache directory.
   * On Android a full disk truncates that file without an error.
   */
  convertToJpeg(uri: string, options: JpegOptions): Promise<Size & { uri: string }>;
}
