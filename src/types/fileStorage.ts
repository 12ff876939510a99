/** Files in the app's document directory. Every path is relative to it. */
interface DocumentFiles {
  /** Returns a URI for native modules. The file need not exist. */
  getUri(path: string): string;
  /** Returns a URI for image components, or null if the file is missing. */
  findUri(path: string): Promise<string | null>;
  /** Returns the names of the files in `directory`; none if the directory is missing. */
  listFiles(directory: string): Promise<string[]>;
  /** Rejects if the file is missing. */
  readFile(path: string): Promise<Uint8Array>;
  /** Creates parent directories. `path` never holds a partly written file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Has no effect if the file is missing. */
  deleteFile(path: string): Promise<void>;
}

/** Files that native modules write to the app's cache directory, by URI. */
interface CacheFiles {
  /** Returns the URIs of the files in `directory`; none if the directory is missing. */
  listCacheFiles(directory: string): Promise<string[]>;
  /** Rejects if the file is missing. */
  readCacheFile(uri: string): Promise<Uint8Array>;
  /** Has no effect if the file is missing. */
  deleteCacheFile(uri: string): Promise<void>;
}

export interface FileStorage extends DocumentFiles, CacheFiles {}
