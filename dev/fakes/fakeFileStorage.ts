import type { FileStorage } from '../../src/types/fileStorage';

const DOCUMENT_URI = 'file:///documents/';
const CACHE_URI = 'file:///cache/';

type FileContents = Map<string, Uint8Array>;

export interface FakeFileStorage extends FileStorage {
  /** File contents by relative path. */
  files: FileContents;
  /** File contents by URI. */
  cacheFiles: FileContents;
  /** Adds a file to the cache, as a native module does, and returns its URI. */
  addCacheFile(directory: string, bytes: Uint8Array): string;
  /** Reads a document or cache file by its URI, as a native module does. */
  readUri(uri: string): Uint8Array;
}

function readContent(contents: FileContents, key: string): Uint8Array {
  const bytes = contents.get(key);
  if (!bytes) throw new Error(`File does not exist: path=${key}`);
  return bytes;
}

function listKeys(contents: FileContents, prefix: string): string[] {
  return [...contents.keys()].filter((key) => key.startsWith(prefix));
}

export function createFakeFileStorage(): FakeFileStorage {
  const files: FileContents = new Map();
  const cacheFiles: FileContents = new Map();
  let cacheFileCount = 0;

  return {
    files,
    cacheFiles,
    getUri: (path) => DOCUMENT_URI + path,
    findUri: async (path) => (files.has(path) ? DOCUMENT_URI + path : null),
    readFile: async (path) => readContent(files, path),
    writeFile: async (path, bytes) => void files.set(path, bytes),
    deleteFile: async (path) => void files.delete(path),
    listCacheFiles: async (directory) => listKeys(cacheFiles, `${CACHE_URI}${directory}/`),
    readCacheFile: async (uri) => readContent(cacheFiles, uri),
    deleteCacheFile: async (uri) => void cacheFiles.delete(uri),

    async listFiles(directory) {
      const prefix = `${directory}/`;
      return listKeys(files, prefix).map((path) => path.slice(prefix.length));
    },

    readUri(uri) {
      if (!uri.startsWith(DOCUMENT_URI)) return readContent(cacheFiles, uri);
      return readContent(files, uri.slice(DOCUMENT_URI.length));
    },

    addCacheFile(directory, bytes) {
      cacheFileCount += 1;
      const uri = `${CACHE_URI}${directory}/${cacheFileCount}`;
      cacheFiles.set(uri, bytes);
      return uri;
    },
  };
}
