import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Sharing, TemporaryFile } from '../../src/types/documents';
import type { Clock } from '../../src/types/system';

export interface DeliveredFile {
  name: string;
  mimeType: string;
  /** For a shared file, throws once the temporary file is deleted, as on Android. */
  readBytes(): Uint8Array<ArrayBuffer>;
}

interface FakeSharingState {
  cancelsDirectoryPicker: boolean;
  /** The file that was most recently shared or saved. */
  deliveredFile: DeliveredFile | null;
}

export interface FakeSharing extends Sharing {
  state: StoreApi<FakeSharingState>;
  /** The temporary files that have not been deleted, by name. */
  files: Map<string, TemporaryFile & { chunks: Uint8Array[] }>;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createFakeSharing(clock: Clock): FakeSharing {
  const state = createStore<FakeSharingState>(() => ({
    cancelsDirectoryPicker: false,
    deliveredFile: null,
  }));
  const files: FakeSharing['files'] = new Map();

  function getChunks(name: string): Uint8Array[] {
    const file = files.get(name);
    if (!file) throw new Error(`File does not exist: name=${name}`);
    return file.chunks;
  }

  return {
    state,
    files,
    listFiles: async () => [...files.values()],

    async createFile(name, mimeType) {
      const deleteFile = async (): Promise<void> => void files.delete(name);
      const readBytes = (): Uint8Array<ArrayBuffer> => concatenateChunks(getChunks(name));
      files.set(name, { modifiedAt: clock.now(), chunks: [], delete: deleteFile });
      return {
        name,
        delete: deleteFile,
        appendBytes: async (bytes) => void getChunks(name).push(bytes),
        share: async () => state.setState({ deliveredFile: { name, mimeType, readBytes } }),
        async saveToDirectory() {
          if (state.getState().cancelsDirectoryPicker) return false;
          const savedBytes = readBytes();
          state.setState({ deliveredFile: { name, mimeType, readBytes: () => savedBytes } });
          return true;
        },
      };
    },
  };
}
