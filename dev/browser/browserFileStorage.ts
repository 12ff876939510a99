import * as keyValue from 'idb-keyval';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { FileStorage } from '../../src/types/fileStorage';

interface BrowserFileStorage extends FileStorage {
  /** The dev panel simulates a full disk through this store. */
  state: StoreApi<{ isFull: boolean }>;
  deleteAllFiles(): Promise<void>;
}

/**
 * Keeps files in IndexedDB, keyed by path. Only the paths are loaded at start. Object URLs stand in
 * for file URIs, and the browser frees them with the page.
 */
export async function createBrowserFileStorage(): Promise<BrowserFileStorage> {
  const state = createStore(() => ({ isFull: false }));
  const fileStore = keyValue.createStore('someplace-files', 'files');
  const paths = new Set(await keyValue.keys<string>(fileStore));
  const objectUrls = new Map<string, string>();

  function findBytes(path: string): Promise<Uint8Array<ArrayBuffer> | undefined> {
    return keyValue.get(path, fileStore);
  }

  function revokeObjectUrl(path: string): void {
    const objectUrl = objectUrls.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrls.delete(path);
  }

  return {
    state,
    getUri: (path) => `file:///${path}`,
    listCacheFiles: async () => [],
    readCacheFile: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    deleteCacheFile: async (uri) => URL.revokeObjectURL(uri),

    async findUri(path) {
      const bytes = await findBytes(path);
      if (!bytes) return null;
      const objectUrl = objectUrls.get(path) ?? URL.createObjectURL(new Blob([bytes]));
      objectUrls.set(path, objectUrl);
      return objectUrl;
    },

    async listFiles(directory) {
      const prefix = `${directory}/`;
      return [...paths].flatMap((path) =>
        path.startsWith(prefix) ? path.slice(prefix.length) : [],
      );
    },

    async readFile(path) {
      const bytes = await findBytes(path);
      if (!bytes) throw new Error(`File does not exist: path=${path}`);
      return bytes;
    },

    async writeFile(path, bytes) {
      if (state.getState().isFull) throw new Error(`Write failed (ENOSPC): path=${path}`);
      // IndexedDB stores the whole buffer behind a view, so copy only the view's bytes.
      await keyValue.set(path, bytes.slice(), fileStore);
      paths.add(path);
      revokeObjectUrl(path);
    },

    async deleteFile(path) {
      await keyValue.del(path, fileStore);
      paths.delete(path);
      revokeObjectUrl(path);
    },

    async deleteAllFiles() {
      await keyValue.clear(fileStore);
      paths.forEach(revokeObjectUrl);
      paths.clear();
    },
  };
}
