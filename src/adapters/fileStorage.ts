import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorage } from '../types/fileStorage';

function getDocumentFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

function writeAllBytes(file: File, bytes: Uint8Array): void {
  file.write(bytes);
  // Android calls FileChannel.write once, which returns a short count when the disk fills up.
  if (file.size !== bytes.byteLength) {
    throw new Error(`Short write (ENOSPC): size=${file.size}, expected=${bytes.byteLength}`);
  }
}

export const fileStorage: FileStorage = {
  getUri: (path) => getDocumentFile(path).uri,
  readFile: async (path) => getDocumentFile(path).bytes(),
  deleteFile: async (path) => deleteIfExists(getDocumentFile(path)),
  readCacheFile: async (uri) => new File(uri).bytes(),
  deleteCacheFile: async (uri) => deleteIfExists(new File(uri)),

  async findUri(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.uri : null;
  },

  async listFiles(path) {
    const directory = new Directory(Paths.document, path);
    // `info` is one native call, whereas `list` creates a native object per file.
    return directory.exists ? (directory.info().files ?? []) : [];
  },

  async listCacheFiles(path) {
    const directory = new Directory(Paths.cache, path);
    return directory.exists ? directory.list().map((file) => file.uri) : [];
  },

  // Every step is synchronous, so no other call can see or reuse the temporary file.
  async writeFile(path, bytes) {
    const file = getDocumentFile(path);
    const temporaryFile = getDocumentFile(`${path}.tmp`);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    try {
      writeAllBytes(temporaryFile, bytes);
      temporaryFile.moveSync(file, { overwrite: true });
    } catch (error) {
      deleteIfExists(temporaryFile);
      throw error;
    }
  },
};
