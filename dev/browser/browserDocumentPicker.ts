import type { DocumentPicker } from '../../src/types/documents';

function chooseFile(): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    function resolveSelection(): void {
      resolve(input.files?.[0] ?? null);
      input.remove();
    }
    input.type = 'file';
    input.hidden = true;
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    // A detached input can be garbage-collected while the file chooser is open.
    document.body.append(input);
    input.click();
  });
}

/** Reads the chosen file in place, so there is no copy to delete. */
export const browserDocumentPicker: DocumentPicker = {
  deleteCopies: async () => undefined,

  async pickDocument() {
    const file = await chooseFile();
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      readBytes: async (offset, length) =>
        new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
      delete: async () => undefined,
    };
  },
};
