import { buf as computeCrc } from 'crc-32';
import { inflateSync, strFromU8 } from 'fflate';

import type { ByteSource } from '../byteSource';
import {
  DEFLATE_METHOD,
  readDirectoryHeaders,
  readInteger,
  readRange,
  STORE_METHOD,
  ZipError,
  type DirectoryHeader,
} from './zipDirectory';

export { ZipError, type ZipErrorCode } from './zipDirectory';

const MAGIC_NUMBER = 'PK';
const LOCAL_HEADER_SIZE = 30;

export interface ZipEntry {
  path: string;
  /** The unpacked size in bytes. Check it before calling `readBytes`. */
  size: number;
  /** Returns exactly `size` bytes that match the entry's checksum, or rejects with `ZipError`. */
  readBytes(): Promise<Uint8Array>;
}

function inflateBytes(compressedBytes: Uint8Array, size: number): Uint8Array {
  try {
    return inflateSync(compressedBytes, { out: new Uint8Array(size) });
  } catch {
    throw new ZipError('damaged');
  }
}

/** Deflate adds only a few bytes per block, so a limit on `size` also limits the bytes read. */
function hasPlausibleSizes({ size, compressedSize }: DirectoryHeader): boolean {
  return compressedSize <= 2 * size + 1024;
}

async function readEntryBytes(source: ByteSource, header: DirectoryHeader): Promise<Uint8Array> {
  const { isEncrypted, compressionMethod, localHeaderOffset, size } = header;
  if (isEncrypted || ![STORE_METHOD, DEFLATE_METHOD].includes(compressionMethod)) {
    throw new ZipError('unsupported');
  }
  if (!hasPlausibleSizes(header)) throw new ZipError('damaged');

  const localHeader = await readRange(source, localHeaderOffset, LOCAL_HEADER_SIZE);
  const pathSize = readInteger(localHeader, 26, 2);
  const extraFieldsSize = readInteger(localHeader, 28, 2);
  const dataOffset = localHeaderOffset + LOCAL_HEADER_SIZE + pathSize + extraFieldsSize;
  const data = await readRange(source, dataOffset, header.compressedSize);

  const bytes = compressionMethod === DEFLATE_METHOD ? inflateBytes(data, size) : data;
  const unsignedCrc = computeCrc(bytes) >>> 0;
  if (bytes.length !== size || unsignedCrc !== header.crc) throw new ZipError('damaged');
  return bytes;
}

/**
 * Lists a zip archive without reading its content. Rejects with `ZipError`.
 *
 * fflate's readers do not fit: neither verifies checksums, `unzipSync` needs the whole archive in
 * memory, and `Unzip` truncates a streamed entry whose content contains a zip signature.
 */
export async function readZipEntries(source: ByteSource): Promise<ZipEntry[]> {
  const magicNumber = strFromU8(await source.readBytes(0, MAGIC_NUMBER.length), true);
  if (magicNumber !== MAGIC_NUMBER) throw new ZipError('notZip');
  const headers = await readDirectoryHeaders(source);
  return headers.map((header) => ({
    path: header.path,
    size: header.size,
    readBytes: () => readEntryBytes(source, header),
  }));
}
