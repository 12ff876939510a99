import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import {
  buildBackupArchive,
  buildBackupFiles,
  PHOTO_BYTES,
} from '../../../test/support/backupArchives';
import { createPhoto, createPlace } from '../../../test/support/factories';
import { createByteSource } from '../byteSource';
import { BackupError } from './backupError';
import { isBackupArchive, readBackup } from './readBackup';

const photo = createPhoto();
const place = createPlace({ photoId: photo.id });
const archive = buildBackupArchive([place]);

const FLAGS_OFFSET = 8;
const SIZE_OFFSET = 24;

function readArchive(bytes) {
  return readBackup(createByteSource(bytes));
}

function zipPlacesFile(content) {
  return zipSync({ 'places.json': strToU8(JSON.stringify(content)) });
}

/** Overwrites a field of the first central directory header, which is that of places.json. */
function patchDirectoryHeader(fieldOffset, value) {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(value, bytes.indexOf('PK\x01\x02') + fieldOffset);
  return bytes;
}

function corruptContent(content) {
  const index = Buffer.from(archive).indexOf(content);
  return archive.with(index, archive[index] ^ 1);
}

test.each([
  ['a file that is not a zip', strToU8('name,lat,lng'), 'notBackup'],
  ['a zip without places.json', zipSync({ 'doc.kml': strToU8('<kml/>') }), 'notBackup'],
  ['the places.json of another app', zipPlacesFile({ features: [] }), 'notBackup'],
  ['a truncated backup', archive.slice(0, archive.length / 2), 'damaged'],
  ['a changed letter in places.json', corruptContent(place.name), 'damaged'],
  ['an encrypted backup', patchDirectoryHeader(FLAGS_OFFSET, 1), 'unsupportedZip'],
  ['a newer version', zipPlacesFile({ format: 'someplace', version: 2 }), 'newerVersion'],
  ['a places.json of 1 GB', patchDirectoryHeader(SIZE_OFFSET, 2 ** 30), 'tooLarge'],
])('%s is refused', async (_, bytes, code) => {
  await expect(readArchive(bytes)).rejects.toMatchObject({ code });
});

test('a backup that was unpacked and zipped again is read', async () => {
  const backup = await readArchive(
    zipSync({
      '__MACOSX/backup/._places.json': Uint8Array.of(0),
      backup: buildBackupFiles([place]),
    }),
  );

  expect(backup.records).toEqual([place]);
  expect(await backup.readPhotoFile(photo)).toEqual(PHOTO_BYTES);
});

test('an invalid record is counted and the others are read', async () => {
  const backup = await readArchive(buildBackupArchive([place, createPlace({ lat: 200 })]));

  expect(backup).toMatchObject({ records: [place], invalidRecordCount: 1 });
});

test('a photo id that is not a UUID never becomes a path', async () => {
  const backup = await readArchive(buildBackupArchive([createPlace({ photoId: '../places' })]));

  expect(backup.photos).toEqual([]);
});

test.each([
  ['a changed byte', corruptContent(PHOTO_BYTES)],
  ['the wrong length', buildBackupArchive([place], { [photo.localPath]: Uint8Array.of(1) })],
])('a photo with %s is refused', async (_, bytes) => {
  const backup = await readArchive(bytes);

  await expect(backup.readPhotoFile(photo)).rejects.toMatchObject({ code: 'damagedPhoto' });
});

test('any changed or truncated archive gives the original records or a BackupError', async () => {
  const index = fc.nat(archive.length - 1);
  const mutations = fc.oneof(
    fc.tuple(index, fc.nat(255)).map((change) => archive.with(...change)),
    index.map((length) => archive.slice(0, length)),
  );

  await fc.assert(
    fc.asyncProperty(mutations, async (bytes) => {
      const outcome = await readArchive(bytes).then(
        (backup) => backup.records,
        (error) => error.constructor,
      );
      expect([BackupError, [place]]).toContainEqual(outcome);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['a backup', true, archive],
  ['a newer backup', true, zipPlacesFile({ format: 'someplace', version: 2 })],
  ['the places.json of another app', false, zipPlacesFile({ features: [] })],
  ['a text file', false, strToU8('name,lat,lng')],
])('isBackupArchive of %s is %s', async (_, expected, bytes) => {
  expect(await isBackupArchive(createByteSource(bytes))).toBe(expected);
});
