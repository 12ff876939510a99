// The wordings of SQLite, Android (ENOSPC) and iOS (NSFileWriteOutOfSpaceError).
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|no space left|out of space|enough space/i;

/** An error whose `message` is written for the user and is shown unchanged. */
export class UserFacingError extends Error {}

export function isStorageFullError(error: unknown): boolean {
  return STORAGE_FULL_PATTERN.test(String(error));
}

/** Returns the cause of `error` and the next step, in the user's words. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (isStorageFullError(error))
    return 'Your phone’s storage is full. Free some space and try again.';
  return 'Your phone reported an error. Nothing was changed, so you can try again.';
}

/** Rejection handler for best-effort work. The caller states why the failure is harmless. */
export function ignoreError(): undefined {
  return undefined;
}
