import { unzipSync, type UnzipFileFilter, type UnzipFileInfo, type Unzipped } from 'fflate';

import { getBaseName, hasArchiveExtension } from './fileNames';
import { checkFileSize, ImportError } from './importError';
import { hasPlaceFileExtension } from './readTextFile';

// Google Takeout holds each My Maps map as a KMZ, which is itself a zip.
const MAX_NESTING_DEPTH = 1;
const WORKBOOK_ENTRY_PATTERN = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;

export interface ArchiveFile {
  path: string;
  bytes: Uint8Array;
}

export function hasZipSignature(bytes: Uint8Array): boolean {
  return /^PK[\x03\x05]/.test(String.fromCharCode(...bytes.subarray(0, 3)));
}

function unzipEntries(archive: Uint8Array, filter: UnzipFileFilter): Unzipped {
  try {
    return unzipSync(archive, { filter });
  } catch {
    throw new ImportError('damaged');
  }
}

function listEntries(archive: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipEntries(archive, (entry) => {
    entries.push(entry);
    return false;
  });
  return entries;
}

/** Returns the place files of a zip. The size limits are checked before anything is inflated. */
export function unpackArchive(rootArchive: Uint8Array): ArchiveFile[] {
  let dataBytes = 0;
  let nestedArchiveBytes = 0;

  function unpackLevel(archive: Uint8Array, depth: number): ArchiveFile[] {
    function isSelected({ name }: UnzipFileInfo): boolean {
      // macOS adds a metadata file "._name" for each file.
      if (getBaseName(name).startsWith('._')) return false;
      return (
        hasPlaceFileExtension(name) || (hasArchiveExtension(name) && depth < MAX_NESTING_DEPTH)
      );
    }

    const entries = listEntries(archive);
    if (entries.some(({ name }) => WORKBOOK_ENTRY_PATTERN.test(name))) {
      throw new ImportError('workbook');
    }
    // fflate allocates `originalSize` bytes per entry and never writes past them.
    for (const { name, size, originalSize } of entries.filter(isSelected)) {
      if (hasArchiveExtension(name)) nestedArchiveBytes += Math.max(size, originalSize);
      else dataBytes += Math.max(size, originalSize);
    }
    checkFileSize(dataBytes, false);
    checkFileSize(nestedArchiveBytes, true);

    return Object.entries(unzipEntries(archive, isSelected)).flatMap(([path, bytes]) =>
      hasArchiveExtension(path) ? unpackLevel(bytes, depth + 1) : { path, bytes },
    );
  }

  return unpackLevel(rootArchive, 0);
}
