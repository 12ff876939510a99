import type { ByteSource } from '../domain/byteSource';

/** A temporary copy of the file that the user chose. The caller deletes it. */
export interface PickedDocument extends ByteSource {
  name: string;
  /** Has no effect if the copy is missing. */
  delete(): Promise<void>;
}

export interface DocumentPicker {
  /** Returns null if the user cancels. Rejects while another picker is open. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Deletes every temporary copy, including those of an earlier process. */
  deleteCopies(): Promise<void>;
}

export interface TemporaryFile {
  modifiedAt: Date;
  /** Has no effect if the file is missing. */
  delete(): Promise<void>;
}

/** A temporary file that the app writes in chunks and then hands to the user. */
export interface OutputFile extends Pick<TemporaryFile, 'delete'> {
  name: string;
  appendBytes(bytes: Uint8Array): Promise<void>;
  /**
   * Opens the share sheet and resolves when it closes, with or without a choice. On Android the
   * receiving app can read the file later. Rejects while another share sheet is open.
   */
  share(): Promise<void>;
  /** Copies the file into a directory that the user chooses. Returns false if the user cancels. */
  saveToDirectory(): Promise<boolean>;
}

export interface Sharing {
  /** Creates an empty file, replacing one with the same `name`. */
  createFile(name: string, mimeType: string): Promise<OutputFile>;
  /** Returns every file from `createFile` that exists, including those of an earlier process. */
  listFiles(): Promise<TemporaryFile[]>;
}
