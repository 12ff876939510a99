import { isStorageFullError } from '../errors';
import { PLACES_FILE_MAX_MB } from './placesFile';

interface SyncErrorDescription {
  /** Unique. It is stored as `lastSyncError`. */
  title: string;
  advice: string;
  /** True when a later attempt can succeed without the user's action. */
  isTransient: boolean;
}

export const SYNC_ERRORS = {
  authentication: {
    title: 'Authentication failed',
    advice: 'Check the username and app password. Your places on this phone are unchanged.',
    isTransient: false,
  },
  missingPassword: {
    title: 'App password needed',
    advice: 'This phone no longer has your app password. Enter it again to keep syncing.',
    isTransient: false,
  },
  notWebDav: {
    title: 'Not a WebDAV address',
    advice: 'Copy the WebDAV address from your server’s settings, for a folder you can write to.',
    isTransient: false,
  },
  redirect: {
    title: 'This address redirects',
    advice: 'Open it in a browser to see where it leads, then enter that WebDAV address instead.',
    isTransient: false,
  },
  certificate: {
    title: 'Certificate not trusted',
    advice:
      'Check that the server’s certificate is current and matches its address. If you issued it yourself, install and trust your CA certificate in the phone’s settings.',
    isTransient: false,
  },
  offline: {
    title: 'You’re offline',
    advice: 'Connect to a network and try again.',
    isTransient: true,
  },
  unreachable: {
    title: 'Can’t reach the server',
    advice: 'Check the address, and that the server is running and reachable from this network.',
    isTransient: true,
  },
  timeout: {
    title: 'The server took too long',
    advice: 'Check your connection and the server, then try again.',
    isTransient: true,
  },
  conflict: {
    title: 'Another device is syncing',
    advice: 'The file on the server kept changing. Try again in a moment.',
    isTransient: true,
  },
  rateLimit: {
    title: 'Too many requests',
    advice: 'The server asked for a pause. Wait a few minutes and try again.',
    isTransient: true,
  },
  serverError: {
    title: 'The server has a problem',
    advice: 'Try again later. If it keeps happening, check the server’s log.',
    isTransient: true,
  },
  serverStorageFull: {
    title: 'The server is out of space',
    advice: 'Free some space on the server or raise your quota, then try again.',
    isTransient: true,
  },
  uploadTooLarge: {
    title: 'Upload too large for the server',
    advice: 'Raise the server’s upload limit (client_max_body_size in nginx), then try again.',
    isTransient: false,
  },
  photoRefused: {
    title: 'Some photos didn’t sync',
    advice: 'Your places are synced. Let this account add and delete files in the photos folder.',
    isTransient: false,
  },
  newerVersion: {
    title: 'Update Someplace to sync',
    advice: 'Another device synced with a newer version of the app. Nothing was changed.',
    isTransient: false,
  },
  htmlResponse: {
    title: 'The server sent a web page',
    advice: 'Check that this is the WebDAV address and that no sign-in page is in front of it.',
    isTransient: false,
  },
  foreignFile: {
    title: 'This folder is already in use',
    advice: 'It has a places.json that Someplace didn’t write. Choose another folder.',
    isTransient: false,
  },
  fileTooLarge: {
    title: 'Too much to sync',
    advice: `places.json can’t be larger than ${PLACES_FILE_MAX_MB} MB. Delete some places, or choose another folder.`,
    isTransient: false,
  },
  deviceStorageFull: {
    title: 'Your phone’s storage is full',
    advice: 'Free some space and try again.',
    isTransient: false,
  },
  deviceError: {
    title: 'Sync stopped on this phone',
    advice: 'Your phone reported an error. Your places are safe, so you can try again.',
    isTransient: true,
  },
} satisfies Record<string, SyncErrorDescription>;

export type SyncErrorCode = keyof typeof SYNC_ERRORS;

/** Has no `cause`, because an axios error holds the request's credentials. */
export class SyncError extends Error {
  constructor(readonly code: SyncErrorCode) {
    super(`Sync failed: code=${code}`);
  }
}

/** The WebDAV client throws only `SyncError`, so any other error comes from this device. */
export function getSyncErrorCode(error: unknown): SyncErrorCode {
  if (error instanceof SyncError) return error.code;
  return isStorageFullError(error) ? 'deviceStorageFull' : 'deviceError';
}

export function findSyncErrorCode(title: string | null): SyncErrorCode | null {
  const codes = Object.keys(SYNC_ERRORS) as SyncErrorCode[];
  return codes.find((code) => SYNC_ERRORS[code].title === title) ?? null;
}

export function isCredentialError(code: SyncErrorCode | null): boolean {
  return code === 'authentication' || code === 'missingPassword';
}
