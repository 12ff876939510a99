import { Zip, ZipPassThrough } from 'fflate';

export type AppendBytes = (bytes: Uint8Array) => Promise<void>;

export interface ZipWriter {
  /** Resolves once the entry has been appended; the writer keeps no reference to `bytes`. */
  addEntry(path: string, bytes: Uint8Array): Promise<void>;
  /** Appends the central directory. */
  finishArchive(): Promise<void>;
}

/** Streams an archive of uncompressed entries: JPEG does not shrink, and deflate is slow in Hermes. */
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
      const entry = new ZipPassThrough(path);
      entry.mtime = modifiedAt;
      zip.add(entry);
      entry.push(bytes, true);
      await flushChunks();
    },

    async finishArchive() {
      zip.end();
      await flushChunks();
    },
  };
}
