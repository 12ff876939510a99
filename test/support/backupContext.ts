import { randomBytes } from 'node:crypto';

import { createFakeDocumentPicker } from '../../dev/fakes/fakeDocumentPicker';
import { createFakeSharing } from '../../dev/fakes/fakeSharing';
import { upsertPhotos } from '../../src/database/photoQueries';
import { getDefaultSelection } from '../../src/domain/backup/restorePlan';
import { createByteSource } from '../../src/domain/byteSource';
import { createExportService } from '../../src/services/backup/exportService';
import { createRestoreService } from '../../src/services/backup/restoreService';
import { createPhoto } from './factories';
import { createTestContext } from './testContext';

/** Reviews `source` and restores it with the default selection, which `request` overrides. */
export async function restoreWithDefaults(restoreService, source, request = {}, control = {}) {
  const { backup, plan } = await restoreService.reviewBackup(source);
  return restoreService.restoreBackup(
    backup,
    { ...getDefaultSelection(plan), ...request },
    control,
  );
}

/** The export and restore services of one device. */
export function createBackupContext(overrides = {}) {
  const core = createTestContext(overrides);
  const sharing = createFakeSharing(core.clock);
  const context = { ...core, sharing, documentPicker: createFakeDocumentPicker(), ...overrides };
  const exportService = createExportService(context);
  const restoreService = createRestoreService(context);

  async function readPreparedFile(file) {
    await file.saveToDirectory();
    return context.sharing.state.getState().deliveredFile.readBytes();
  }

  return {
    ...context,
    exportService,
    restoreService,
    readPreparedFile,
    createArchive: async () => readPreparedFile((await exportService.createBackup()).file),

    restoreArchive: (archive, request = {}, control = {}) =>
      restoreWithDefaults(restoreService, createByteSource(archive), request, control),

    /** Also stores a row and a file of random bytes for each `photoId`. */
    async savePlacesWithPhotos(places) {
      const photoIds = places.flatMap((place) => place.photoId ?? []);
      const photos = photoIds.map((id) => createPhoto({ id, bytes: 64 }));
      for (const photo of photos) {
        await core.photoFiles.writePhoto(photo.id, new Uint8Array(randomBytes(photo.bytes)));
      }
      await core.database.write((connection) => upsertPhotos(connection, photos));
      await core.saveRecords(places);
    },

    readStoredData: () =>
      core.database.read(async (connection) => ({
        placeRows: await connection.getAllAsync('SELECT * FROM places ORDER BY id', []),
        photoRows: await connection.getAllAsync('SELECT * FROM photos ORDER BY id', []),
        files: Object.fromEntries(core.fileStorage.files),
      })),
  };
}
