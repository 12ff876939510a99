import { randomUUID } from 'node:crypto';

import { buildBackupArchive } from '../../../test/support/backupArchives';
import { createBackupContext, restoreWithDefaults } from '../../../test/support/backupContext';
import { createPlace, createTombstone } from '../../../test/support/factories';
import { interceptMethods } from '../../../test/support/interceptMethods';
import { createByteSource } from '../../domain/byteSource';
import { getPhotoPath } from '../../domain/photo';

const LATER = '2027-01-05T10:00:00.000Z';
const [editedPlace, deletedPlace, newPlace] = Array.from({ length: 3 }, () =>
  createPlace({ photoId: randomUUID() }),
);
const INITIAL_ARCHIVE = buildBackupArchive([
  editedPlace,
  createTombstone({ id: deletedPlace.id, updatedAt: LATER }),
]);
const RESTORED_ARCHIVE = buildBackupArchive([
  { ...editedPlace, photoId: randomUUID(), updatedAt: LATER },
  deletedPlace,
  newPlace,
]);

/** Runs `operation` on a new device whose database or file call at `failingStepIndex` fails. */
async function runWithFault(operation, failingStepIndex) {
  const context = createBackupContext();
  await context.restoreArchive(INITIAL_ARCHIVE);
  const dataBefore = await context.readStoredData();

  let stepCount = 0;
  function countStep() {
    if (stepCount++ === failingStepIndex) throw new Error('ENOSPC');
  }
  const { createFile } = interceptMethods(context.sharing, ['createFile'], countStep);
  context.sharing.createFile = async (...parameters) =>
    interceptMethods(await createFile(...parameters), ['appendBytes'], countStep);
  interceptMethods(context.fileStorage, ['listFiles', 'readFile', 'writeFile'], countStep);
  const source = interceptMethods(createByteSource(RESTORED_ARCHIVE), ['readBytes'], countStep);
  context.sqlite.beforeStatement = countStep;

  const [{ status }] = await Promise.allSettled([operation(context, source)]);

  context.sqlite.beforeStatement = () => undefined;
  const dataAfter = await context.readStoredData();
  return { status, stepCount, dataBefore, dataAfter, fileCount: context.sharing.files.size };
}

async function runWithEachFault(operation) {
  const baseline = await runWithFault(operation, -1);
  const runs = [];
  for (let stepIndex = 0; stepIndex < baseline.stepCount; stepIndex++) {
    runs.push(await runWithFault(operation, stepIndex));
  }
  return { baseline, runs };
}

test('a backup that fails at any step rejects and leaves nothing behind', async () => {
  const { runs } = await runWithEachFault(({ exportService }) => exportService.createBackup());

  expect(runs.length).toBeGreaterThan(10);
  for (const run of runs) {
    expect(run).toMatchObject({ status: 'rejected', fileCount: 0 });
    expect(run.dataAfter).toEqual(run.dataBefore);
  }
});

test('a restore that fails at any step either rejects unchanged or is complete', async () => {
  const { baseline, runs } = await runWithEachFault(({ restoreService }, source) =>
    restoreWithDefaults(restoreService, source),
  );

  expect(runs.filter((run) => run.status === 'rejected').length).toBeGreaterThan(20);
  for (const { status, dataBefore, dataAfter } of runs) {
    expect(dataAfter).toEqual(status === 'rejected' ? dataBefore : baseline.dataAfter);
  }
});

test('every photo is stored before the commit, so a crash leaves no place without one', async () => {
  const { restoreArchive, sqlite, fileStorage, placeRepository } = createBackupContext();
  let pathsAtCommit;
  sqlite.beforeStatement = (sql) => {
    if (sql === 'COMMIT') pathsAtCommit = new Set(fileStorage.files.keys());
  };

  await restoreArchive(RESTORED_ARCHIVE);

  const places = await placeRepository.getPlaces();
  expect(pathsAtCommit).toEqual(new Set(places.map((place) => getPhotoPath(place.photoId))));
});
