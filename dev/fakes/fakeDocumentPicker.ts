import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DocumentPicker, PickedDocument } from '../../src/types/documents';

export interface FakeFile {
  name: string;
  bytes: Uint8Array;
}

interface FakeDocumentPicker extends DocumentPicker {
  /** `nextFile` is what the user chooses; null cancels the picker. */
  state: StoreApi<{ nextFile: FakeFile | null }>;
  /** The temporary copies that have not been deleted. */
  copies: Set<PickedDocument>;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const state = createStore<{ nextFile: FakeFile | null }>(() => ({ nextFile: null }));
  const copies = new Set<PickedDocument>();
  let isOpen = false;

  function createCopy({ name, bytes }: FakeFile): PickedDocument {
    const copy: PickedDocument = {
      name,
      size: bytes.length,
      delete: async () => void copies.delete(copy),
      async readBytes(offset, length) {
        if (!copies.has(copy)) throw new Error(`File does not exist: name=${name}`);
        return new Uint8Array(bytes.subarray(offset, offset + length));
      },
    };
    copies.add(copy);
    return copy;
  }

  return {
    state,
    copies,
    deleteCopies: async () => copies.clear(),

    async pickDocument() {
      if (isOpen) throw new Error('Different document picking in progress');
      isOpen = true;
      // The picker stays open for one tick, so that a double tap fails as it does on a phone.
      await Promise.resolve();
      isOpen = false;
      const { nextFile } = state.getState();
      return nextFile && createCopy(nextFile);
    },
  };
}
