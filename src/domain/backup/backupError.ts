import { UserFacingError } from '../errors';
import { PLACES_FILE_MAX_MB } from '../sync/placesFile';

const MESSAGES = {
  notBackup:
    'This isn’t a Someplace backup. Choose the zip file made by Back up, or use Import for a file from another app.',
  damaged:
    'This backup is damaged or incomplete. Copy it to this phone again, or choose another backup.',
  damagedPhoto:
    'A photo in this backup is damaged, so nothing was changed. Try another copy, or restore everything else.',
  unsupportedZip:
    'This zip has a password or an unusual kind of compression. Choose the original backup, or zip it again without one.',
  newerVersion: 'This backup was made by a newer version of Someplace. Update the app to open it.',
  tooLarge: `A backup can hold at most ${PLACES_FILE_MAX_MB} MB of places and notes, not counting photos. This one has more.`,
  tooManyPhotos:
    'A backup can hold at most 4 GB, and your photos need more. Sync them to your own server, or export your places without them.',
};

export type BackupErrorCode = keyof typeof MESSAGES;

export class BackupError extends UserFacingError {
  constructor(readonly code: BackupErrorCode) {
    super(MESSAGES[code]);
  }
}

export function isDamagedPhotoError(error: unknown): boolean {
  return error instanceof BackupError && error.code === 'damagedPhoto';
}
