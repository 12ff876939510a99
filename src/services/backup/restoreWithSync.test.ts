import { buildBackupArchive } from '../../../test/support/backupArchives';
import { restoreWithDefaults } from '../../../test/support/backupContext';
import { createPhoto, createPlace } from '../../../test/support/factories';
import { createSyncFixture } from '../../../test/support/webdav/syncFixture';
import { createByteSource } from '../../domain/byteSource';
import { createRestoreService } from './restoreService';

const place = createPlace({ photoId: createPhoto().id });

async function restoreBackup(device) {
  const source = createByteSource(buildBackupArchive([place]));
  await restoreWithDefaults(createRestoreService(device), source);
}

async function syncInOrder(devices) {
  for (const device of devices) await device.syncNow();
}

test.each([
  ['this device', 'phone'],
  ['another device', 'tablet'],
])('a place deleted on %s stays recovered everywhere, with its photo', async (_, deviceName) => {
  const fixture = await createSyncFixture();
  const { phone, tablet } = fixture;
  await restoreBackup(phone);
  const [{ photoHash }] = await phone.getSnapshot();
  await syncInOrder([phone, tablet]);
  await fixture[deviceName].placeService.deletePlaces([place.id]);
  await syncInOrder([tablet, phone, tablet]);

  await restoreBackup(phone);
  await syncInOrder([phone, tablet, phone]);

  expect(photoHash).not.toBe('missing');
  expect(await phone.getSnapshot()).toMatchObject([{ id: place.id, photoHash }]);
  expect(await tablet.getSnapshot()).toEqual(await phone.getSnapshot());
});
