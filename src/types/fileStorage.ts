/** Files in the app's document directory. Every path is relative to it. */
export interface FileStorage {
  /** Returns a URI for image components and native modules. The file need not exist. */
  getUri(path: string): string;
  /** Returns the names of the files in `directory`; none if the directory is missing. */
  listFiles(directory: string): Promise<string[]>;
  /** Returns the size in bytes, or null if the file is missing. */
  getFileSize(path: string): Promise<number | null>;
  /** Rejects if the file is missing. */
  readFile(path: string): Promise<Uint8Array>;
  /** Creates parent directories. `path` never holds a partly written file. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Has no effect if the file is missing. */
  deleteFile(path: string): Promise<void>;
}
