import { createByteSource, type ByteSource } from '../byteSource';
import { convertEntry, finalizePlace } from './convertEntry';
import { getBaseName } from './fileNames';
import { checkDataSize, checkPlaceCount, ImportError } from './importError';
import { mergeRepeatedPlaces } from './mergeRepeatedPlaces';
import { readTextFile } from './readTextFile';
import type { FileEntry, ImportedPlace, ParsedImport, SkippedEntry } from './types';
import { isArchive, unpackArchive, type ArchiveFile } from './unpackArchive';

/** An unreadable file is reported as skipped, because an export also holds unrelated files. */
function readArchiveFile({ path, bytes }: ArchiveFile): FileEntry[] {
  try {
    return readTextFile(path, bytes);
  } catch (error) {
    if (!(error instanceof ImportError) || error.code === 'tooManyPlaces') throw error;
    return [{ name: getBaseName(path), reason: 'unreadableFile', detail: error.message }];
  }
}

async function readArchive(archive: ByteSource): Promise<FileEntry[]> {
  const files = await unpackArchive(archive);
  const [firstFile] = files;
  if (!firstFile) throw new ImportError('noPlaceFiles');
  if (files.length === 1) return readTextFile(firstFile.path, firstFile.bytes);

  let entryCount = 0;
  return files.flatMap((file) => {
    const entries = readArchiveFile(file);
    entryCount += entries.length;
    checkPlaceCount(entryCount);
    return entries;
  });
}

async function readEntries(fileName: string, source: ByteSource): Promise<FileEntry[]> {
  if (source.size === 0) throw new ImportError('empty');
  if (await isArchive(fileName, source)) return readArchive(source);
  checkDataSize(source.size);
  return readTextFile(fileName, await source.readBytes(0, source.size));
}

export async function readPlaces(
  fileName: string,
  bytes: Uint8Array | ByteSource,
): Promise<ParsedImport> {
  const source = 'readBytes' in bytes ? bytes : createByteSource(bytes);
  // The app's own export is never merged: two equal places in it were saved on purpose.
  const exportedPlaces: ImportedPlace[] = [];
  const convertedPlaces: ImportedPlace[] = [];
  const skippedEntries: SkippedEntry[] = [];

  for (const entry of await readEntries(fileName, source)) {
    if ('reason' in entry) {
      skippedEntries.push(entry);
    } else if ('exportedPlace' in entry) {
      exportedPlaces.push(entry.exportedPlace);
    } else {
      const result = convertEntry(entry);
      if ('reason' in result) skippedEntries.push(result);
      else convertedPlaces.push(result);
    }
  }

  const merged = mergeRepeatedPlaces(convertedPlaces);
  return {
    places: [...exportedPlaces, ...merged.places.map(finalizePlace)],
    skippedEntries: [...skippedEntries, ...merged.skippedEntries],
  };
}
