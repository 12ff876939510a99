import type { FileStorage } from '../../src/types/fileStorage';

export interface FakeFileStorage extends FileStorage {
  /** File contents by relative path. */
  files: Map<string, Uint8Array>;
}

export function createFakeFileStorage(): FakeFileStorage {
  const files = new Map<string, Uint8Array>();

  return {
    files,
    getUri: (path) => `file:///documents/${path}`,
    getFileSize: async (path) => files.get(path)?.byteLength ?? null,
    writeFile: async (path, bytes) => void files.set(path, bytes),
    deleteFile: async (path) => void files.delete(path),

    async listFiles(directory) {
      const prefix = `${directory}/`;
      const paths = [...files.keys()].filter((path) => path.startsWith(prefix));
      return paths.map((path) => path.slice(prefix.length));
    },

    async readFile(path) {
      const bytes = files.get(path);
      if (!bytes) throw new Error(`File does not exist: path=${path}`);
      return bytes;
    },
  };
}
