import { HOUR_MS } from '../../constants/time';
import { ignoreError } from '../../domain/errors';
import { buildFileName } from '../../domain/export/fileName';
import { clampNumber } from '../../domain/numbers';
import type { AppendBytes } from '../../domain/zip/zipWriter';
import type { DocumentPicker, OutputFile, Sharing, TemporaryFile } from '../../types/documents';
import type { Clock } from '../../types/system';

/** On Android, mail and storage apps read a shared file after the share sheet has closed. */
export const SHARED_FILE_RETENTION_MS = HOUR_MS;

export interface TemporaryFileOptions {
  documentPicker: DocumentPicker;
  sharing: Sharing;
  clock: Clock;
}

/** A complete temporary file that is ready to be handed to the user. */
export interface PreparedFile extends Pick<OutputFile, 'name' | 'share' | 'saveToDirectory'> {
  /** In bytes. */
  size: number;
  /** Deletes the file: now, or after `SHARED_FILE_RETENTION_MS` if it was shared. */
  release(): void;
}

interface FileType {
  extension: string;
  mimeType: string;
}

/** A failure is ignored because `deleteStaleFiles` repeats the deletion at the next start. */
export function deleteTemporaryFile(file: Pick<TemporaryFile, 'delete'>): Promise<void> {
  return file.delete().catch(ignoreError);
}

/** Rejects, and leaves no file, if `writeContent` rejects. */
export async function prepareFile(
  { sharing, clock }: TemporaryFileOptions,
  { extension, mimeType }: FileType,
  writeContent: (appendBytes: AppendBytes) => Promise<void>,
): Promise<PreparedFile> {
  const file = await sharing.createFile(buildFileName(extension, clock.now()), mimeType);
  let size = 0;
  let wasShared = false;
  try {
    await writeContent((bytes) => {
      size += bytes.length;
      return file.appendBytes(bytes);
    });
  } catch (error) {
    await deleteTemporaryFile(file);
    throw error;
  }

  return {
    name: file.name,
    size,
    saveToDirectory: file.saveToDirectory,
    share() {
      wasShared = true;
      return file.share();
    },
    release() {
      if (wasShared) clock.startTimer(() => deleteTemporaryFile(file), SHARED_FILE_RETENTION_MS);
      else void deleteTemporaryFile(file);
    },
  };
}

/** Deletes the files of an earlier process. A file that may have been shared keeps its retention. */
export async function deleteStaleFiles(options: TemporaryFileOptions): Promise<void> {
  const { documentPicker, sharing, clock } = options;
  await documentPicker.deleteCopies();
  for (const file of await sharing.listFiles()) {
    const ageMs = clock.now().getTime() - file.modifiedAt.getTime();
    const delayMs = clampNumber(SHARED_FILE_RETENTION_MS - ageMs, 0, SHARED_FILE_RETENTION_MS);
    clock.startTimer(() => deleteTemporaryFile(file), delayMs);
  }
}
