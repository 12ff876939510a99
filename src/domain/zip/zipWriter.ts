import { buf as computeCrc } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import { STORE_METHOD } from './zipDirectory';

// fflate writes no Zip64 records and does not report an overflow of these fields.
const ARCHIVE_MAX_BYTES = 0xffffffff;
const MAX_ENTRY_COUNT = 0xffff;
// Two headers and a data descriptor, for a path of up to 80 bytes.
const ENTRY_OVERHEAD_BYTES = 256;

export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

interface ZipWriter {
  /** Resolves once the entry has been appended; the writer keeps no reference to `bytes`. */
  addEntry(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends the central directory. */
  finishArchive(): Promise<void>;
}

/** Returns whether one archive can hold entries of these sizes in bytes. */
export function fitsInArchive(entrySizes: number[]): boolean {
  const archiveSize = entrySizes.reduce((sum, size) => sum + size + ENTRY_OVERHEAD_BYTES, 0);
  return entrySizes.length < MAX_ENTRY_COUNT && archiveSize < ARCHIVE_MAX_BYTES;
}

/** Streams uncompressed entries: JPEG does not shrink, and deflate is slow without a JIT. */
export function createZipWriter(appendBytes: AppendBytes, modifiedAt: Date): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await appendBytes(chunk);
  }

  return {
    async addEntry(path, bytes) {
      // The checksum is most of a backup's CPU time, and crc-32 is faster than `ZipPassThrough`.
      const entry: ZipInputFile = {
        filename: path,
        mtime: modifiedAt,
        compression: STORE_METHOD,
        size: bytes.length,
        crc: computeCrc(bytes),
      };
      zip.add(entry);
      entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
      await flushChunks();
    },

    async finishArchive() {
      zip.end();
      await flushChunks();
    },
  };
}
