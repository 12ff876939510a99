import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { DocumentPicker, PickedDocument } from '../types/documents';

// expo-document-picker copies into this directory of the cache on both platforms.
const COPY_DIRECTORY = 'DocumentPicker';

function createPickedDocument(name: string, file: File): PickedDocument {
  return {
    name,
    // The picker's own size is null when an Android document provider does not report one.
    size: file.size,

    async readBytes(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },

    async delete() {
      if (file.exists) file.delete();
    },
  };
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Neither platform has a reliable type for GPX, KML or GeoJSON, so a filter would hide them.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? createPickedDocument(asset.name, new File(asset.uri)) : null;
  },

  async deleteCopies() {
    const directory = new Directory(Paths.cache, COPY_DIRECTORY);
    if (directory.exists) directory.delete();
  },
};
