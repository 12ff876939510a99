import { strFromU8 } from 'fflate';

import type { ByteSource } from '../byteSource';
import { BYTES_PER_MB } from '../formatting/fileSize';

// The record layouts are in sections 4.3 and 4.5 of PKWARE's APPNOTE.TXT.
const END_RECORD = { signature: 0x06054b50, size: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD_SIZE = 56;
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const EXTRA_FIELD_HEADER_SIZE = 4;
const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in the Zip64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;
const ENCRYPTED_FLAG = 1;
const COMMENT_MAX_BYTES = 0xffff;
// About 300,000 entries.
const DIRECTORY_MAX_BYTES = 32 * BYTES_PER_MB;

export const STORE_METHOD = 0;
export const DEFLATE_METHOD = 8;

/** `unsupported` is an encrypted entry or a compression method other than store and deflate. */
export type ZipErrorCode = 'notZip' | 'damaged' | 'unsupported';

export class ZipError extends Error {
  constructor(readonly code: ZipErrorCode) {
    super(`Cannot read the zip archive: code=${code}`);
  }
}

export interface DirectoryHeader {
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc: number;
  size: number;
  compressedSize: number;
  localHeaderOffset: number;
}

/** Reads an unsigned little-endian integer. */
export function readInteger(bytes: Uint8Array, offset: number, byteCount: number): number {
  if (offset < 0 || offset + byteCount > bytes.length) throw new ZipError('damaged');
  const field = bytes.subarray(offset, offset + byteCount);
  return field.reduceRight((value, byte) => value * 256 + byte, 0);
}

export async function readRange(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  if (offset + length > source.size) throw new ZipError('damaged');
  return source.readBytes(offset, length);
}

function findEndRecordOffset(tail: Uint8Array): number {
  for (let offset = tail.length - END_RECORD.size; offset >= 0; offset--) {
    if (readInteger(tail, offset, 4) === END_RECORD.signature) return offset;
  }
  throw new ZipError('damaged');
}

async function locateDirectory(source: ByteSource): Promise<{ offset: number; size: number }> {
  const tailSize = Math.min(source.size, ZIP64_LOCATOR.size + END_RECORD.size + COMMENT_MAX_BYTES);
  const tail = await readRange(source, source.size - tailSize, tailSize);
  const endOffset = findEndRecordOffset(tail);
  const locatorOffset = endOffset - ZIP64_LOCATOR.size;
  if (locatorOffset < 0 || readInteger(tail, locatorOffset, 4) !== ZIP64_LOCATOR.signature) {
    const record = tail.subarray(endOffset);
    return { size: readInteger(record, 12, 4), offset: readInteger(record, 16, 4) };
  }
  const zip64Offset = readInteger(tail, locatorOffset + 8, 8);
  const zip64Record = await readRange(source, zip64Offset, ZIP64_END_RECORD_SIZE);
  return { size: readInteger(zip64Record, 40, 8), offset: readInteger(zip64Record, 48, 8) };
}

/** Returns the 64-bit value at `index` in the Zip64 extra field. */
function readZip64Value(extraFields: Uint8Array, index: number): number {
  let offset = 0;
  while (readInteger(extraFields, offset, 2) !== ZIP64_EXTRA_FIELD_ID) {
    offset += EXTRA_FIELD_HEADER_SIZE + readInteger(extraFields, offset + 2, 2);
  }
  return readInteger(extraFields, offset + EXTRA_FIELD_HEADER_SIZE + index * 8, 8);
}

function parseHeader(bytes: Uint8Array): { header: DirectoryHeader; byteCount: number } {
  if (readInteger(bytes, 0, 4) !== DIRECTORY_HEADER.signature) throw new ZipError('damaged');
  const pathEnd = DIRECTORY_HEADER.size + readInteger(bytes, 28, 2);
  const extraFieldsEnd = pathEnd + readInteger(bytes, 30, 2);

  // The Zip64 extra field holds only the overflowed values, in the order of the calls below.
  let zip64Index = 0;
  function readLargeInteger(offset: number): number {
    const value = readInteger(bytes, offset, 4);
    if (value !== ZIP64_PLACEHOLDER) return value;
    return readZip64Value(bytes.subarray(pathEnd, extraFieldsEnd), zip64Index++);
  }

  return {
    byteCount: extraFieldsEnd + readInteger(bytes, 32, 2),
    header: {
      // Windows PowerShell writes backslashes.
      path: strFromU8(bytes.subarray(DIRECTORY_HEADER.size, pathEnd)).replaceAll('\\', '/'),
      isEncrypted: (readInteger(bytes, 8, 2) & ENCRYPTED_FLAG) !== 0,
      compressionMethod: readInteger(bytes, 10, 2),
      crc: readInteger(bytes, 16, 4),
      size: readLargeInteger(24),
      compressedSize: readLargeInteger(20),
      localHeaderOffset: readLargeInteger(42),
    },
  };
}

/** Reads the central directory at the end of a zip archive. Rejects with `ZipError`. */
export async function readDirectoryHeaders(source: ByteSource): Promise<DirectoryHeader[]> {
  const { offset, size } = await locateDirectory(source);
  if (size > DIRECTORY_MAX_BYTES) throw new ZipError('damaged');
  let remainingBytes = await readRange(source, offset, size);
  const headers: DirectoryHeader[] = [];
  while (remainingBytes.length > 0) {
    const { header, byteCount } = parseHeader(remainingBytes);
    headers.push(header);
    remainingBytes = remainingBytes.subarray(byteCount);
  }
  return headers;
}
