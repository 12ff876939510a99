import type { TextDownload } from '../../api/webdav';
import { SECOND_MS } from '../../constants/time';
import {
  parsePlacesFile,
  PLACES_FILE_MAX_BYTES,
  PLACES_FILE_NAME,
  serializePlacesFile,
  type PlacesFile,
} from '../../domain/sync/placesFile';
import { SyncError } from '../../domain/sync/syncError';
import { waitForDelay } from '../waitForDelay';
import type { SyncContext } from './syncContext';

// Apache's ETag is weak for one second after a write, and no If-Match succeeds in that time.
const WEAK_ETAG_DELAY_MS = 1100;
const CORRUPT_FILE_DELAY_MS = SECOND_MS;

const EMPTY_FILE: PlacesFile = { places: [], photos: [] };

export interface RemotePlacesFile {
  /** Has no entries if the file is missing or corrupt. */
  file: PlacesFile;
  /** Null if the file is missing. */
  download: TextDownload | null;
  isCorrupt: boolean;
}

async function downloadAndClassify({ client }: SyncContext): Promise<RemotePlacesFile> {
  // The listing gives the size before the download; HEAD does not under compression.
  const byteCount = (await client.openDirectory('')).get(PLACES_FILE_NAME) ?? 0;
  if (byteCount > PLACES_FILE_MAX_BYTES) throw new SyncError('fileTooLarge');
  const download = await client.downloadText(PLACES_FILE_NAME, byteCount);
  if (!download) return { file: EMPTY_FILE, download, isCorrupt: false };
  if (download.text.length > PLACES_FILE_MAX_BYTES) throw new SyncError('fileTooLarge');

  const { file, errorCode } = parsePlacesFile(download.text);
  if (file) return { file, download, isCorrupt: false };
  if (errorCode === 'corruptFile') return { file: EMPTY_FILE, download, isCorrupt: true };
  throw new SyncError(errorCode);
}

export async function downloadPlacesFile(context: SyncContext): Promise<RemotePlacesFile> {
  const first = await downloadAndClassify(context);
  if (!first.isCorrupt) return first;
  // rclone writes in place, so a partial file can be another device's upload in progress.
  await waitForDelay(context.clock, CORRUPT_FILE_DELAY_MS);
  const second = await downloadAndClassify(context);
  const isStillChanging = second.isCorrupt && second.download?.text !== first.download?.text;
  if (isStillChanging) throw new SyncError('conflict');
  return second;
}

/** Downloads the file again as bytes, because decoding it as text can have altered it. */
async function backUpCorruptFile(context: SyncContext, byteCount: number): Promise<void> {
  const { client, generateId } = context;
  const bytes = await client.downloadBytes(PLACES_FILE_NAME, byteCount);
  if (!bytes) throw new SyncError('conflict');
  await client.uploadBytes(`places.corrupt-${generateId()}.json`, bytes, 'application/json');
}

export async function uploadPlacesFile(
  context: SyncContext,
  file: PlacesFile,
  { download, isCorrupt }: RemotePlacesFile,
): Promise<void> {
  const text = serializePlacesFile(file);
  const { byteLength } = new TextEncoder().encode(text);
  if (byteLength > PLACES_FILE_MAX_BYTES) throw new SyncError('fileTooLarge');
  if (isCorrupt) await backUpCorruptFile(context, byteLength);
  if (download?.isEtagWeak) await waitForDelay(context.clock, WEAK_ETAG_DELAY_MS);
  await context.client.uploadJson(PLACES_FILE_NAME, text, download);
}
