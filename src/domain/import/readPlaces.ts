import { convertEntry, truncatePlaceText } from './convertEntry';
import { getBaseName, hasArchiveExtension } from './fileNames';
import { checkFileSize, checkPlaceCount, ImportError } from './importError';
import { mergeRepeatedPlaces } from './mergeRepeatedPlaces';
import { readTextFile } from './readTextFile';
import type { FileEntry, ImportedPlace, ParsedImport, SkippedEntry } from './types';
import { hasZipSignature, unpackArchive, type ArchiveFile } from './unpackArchive';

/** An unreadable file is reported as skipped, because an export also holds unrelated files. */
function readArchiveFile({ path, bytes }: ArchiveFile): FileEntry[] {
  try {
    return readTextFile(path, bytes);
  } catch (error) {
    if (!(error instanceof ImportError) || error.code === 'tooManyPlaces') throw error;
    return [{ name: getBaseName(path), reason: 'unreadableFile', detail: error.message }];
  }
}

function readArchive(archive: Uint8Array): FileEntry[] {
  const files = unpackArchive(archive);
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

function readEntries(fileName: string, bytes: Uint8Array): FileEntry[] {
  if (bytes.length === 0) throw new ImportError('empty');
  const isArchive = hasZipSignature(bytes) || hasArchiveExtension(fileName);
  checkFileSize(bytes.length, isArchive);
  return isArchive ? readArchive(bytes) : readTextFile(fileName, bytes);
}

export function readPlaces(fileName: string, bytes: Uint8Array): ParsedImport {
  // The app's own export is never merged: two equal places in it were saved on purpose.
  const exportedPlaces: ImportedPlace[] = [];
  const convertedPlaces: ImportedPlace[] = [];
  const skippedEntries: SkippedEntry[] = [];

  for (const entry of readEntries(fileName, bytes)) {
    if ('reason' in entry) {
      skippedEntries.push(entry);
    } else if (entry.exportedPlace) {
      exportedPlaces.push(entry.exportedPlace);
    } else {
      const result = convertEntry(entry);
      if ('reason' in result) skippedEntries.push(result);
      else convertedPlaces.push(result);
    }
  }

  const merged = mergeRepeatedPlaces(convertedPlaces);
  return {
    places: [...exportedPlaces, ...merged.places.map(truncatePlaceText)],
    skippedEntries: [...skippedEntries, ...merged.skippedEntries],
  };
}
