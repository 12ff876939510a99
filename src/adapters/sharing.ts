import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { z } from 'zod';

import type { OutputFile, Sharing } from '../types/documents';

const OUTPUT_DIRECTORY = 'exports';

/** The directory picker reports a cancellation by rejecting, with one code for each platform. */
const cancellationSchema = z.object({
  code: z.enum(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED']),
});

async function deleteFile(file: File): Promise<void> {
  if (file.exists) file.delete();
}

function createOutputFile(file: File, mimeType: string): OutputFile {
  return {
    name: file.name,
    share: () => shareAsync(file.uri, { mimeType }),
    delete: () => deleteFile(file),

    // On a full disk, `file.write` with `append` raises an Objective-C exception on iOS and can
    // write only part of `bytes` on Android. A handle throws an ordinary error on both.
    async appendBytes(bytes) {
      const handle = file.open(FileMode.Append);
      try {
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },

    async saveToDirectory() {
      try {
        await file.copy(await Directory.pickDirectoryAsync());
        return true;
      } catch (error) {
        if (cancellationSchema.safeParse(error).success) return false;
        throw error;
      }
    },
  };
}

export const sharing: Sharing = {
  async createFile(name, mimeType) {
    const file = new File(Paths.cache, OUTPUT_DIRECTORY, name);
    file.create({ intermediates: true, overwrite: true });
    return createOutputFile(file, mimeType);
  },

  async listFiles() {
    const directory = new Directory(Paths.cache, OUTPUT_DIRECTORY);
    const entries = directory.exists ? directory.list() : [];
    return entries
      .filter((entry) => entry instanceof File)
      .map((file) => ({
        modifiedAt: new Date(file.lastModified ?? 0),
        delete: () => deleteFile(file),
      }));
  },
};
