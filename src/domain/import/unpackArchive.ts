import { createByteSource, type ByteSource } from '../byteSource';
import { readZipEntries, ZipError, type ZipEntry } from '../zip/zipReader';
import { getBaseName, hasArchiveExtension } from './fileNames';
import { checkDataSize, ImportError } from './importError';
import { hasPlaceFileExtension } from './readTextFile';

const ZIP_SIGNATURE = 'PK\x03\x04';
const WORKBOOK_ENTRY_PATTERN = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;

export interface ArchiveFile {
  path: string;
  bytes: Uint8Array;
}

export async function isArchive(fileName: string, source: ByteSource): Promise<boolean> {
  const signature = String.fromCharCode(...(await source.readBytes(0, ZIP_SIGNATURE.length)));
  return signature === ZIP_SIGNATURE || hasArchiveExtension(fileName);
}

async function listEntries(archive: ByteSource): Promise<ZipEntry[]> {
  const entries = await readZipEntries(archive);
  // macOS adds a metadata file "._name" for each file.
  return entries.filter(({ path }) => !getBaseName(path).startsWith('._'));
}

function checkUnpackedSize(entries: ZipEntry[]): void {
  checkDataSize(entries.reduce((totalBytes, { size }) => totalBytes + size, 0));
}

async function unpackPlaceFiles(archive: ByteSource): Promise<ArchiveFile[]> {
  let entries = await listEntries(archive);
  if (entries.some(({ path }) => WORKBOOK_ENTRY_PATTERN.test(path))) {
    throw new ImportError('workbook');
  }

  // Google Takeout holds each My Maps map as a KMZ, which is itself a zip. One level is unpacked.
  const nestedArchives = entries.filter(({ path }) => hasArchiveExtension(path));
  checkUnpackedSize(nestedArchives);
  for (const entry of nestedArchives) {
    entries = entries.concat(await listEntries(createByteSource(await entry.readBytes())));
  }

  const placeEntries = entries.filter(({ path }) => hasPlaceFileExtension(path));
  checkUnpackedSize(placeEntries);
  const files: ArchiveFile[] = [];
  for (const entry of placeEntries)
    files.push({ path: entry.path, bytes: await entry.readBytes() });
  return files;
}

/** Returns the place files of a zip. Its other files, such as photos, are never read. */
export async function unpackArchive(archive: ByteSource): Promise<ArchiveFile[]> {
  try {
    return await unpackPlaceFiles(archive);
  } catch (error) {
    if (!(error instanceof ZipError)) throw error;
    throw new ImportError(error.code === 'unsupported' ? 'unsupportedZip' : 'damaged');
  }
}
