import { createPlace } from '../../test/support/factories';
import { createTestContext } from '../../test/support/testContext';
import { createTestSqlite } from '../../test/support/testSqlite';
import { MIGRATIONS } from './migrations';

test('a database from a newer version is refused unchanged', async () => {
  const sqlite = createTestSqlite();
  await createTestContext({ sqlite }).saveRecords([createPlace()]);
  await sqlite.selectRows(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const originalBytes = Buffer.from(await sqlite.exportFile());

  await expect(createTestContext({ sqlite }).saveRecords([createPlace()])).rejects.toThrow(
    'newer version',
  );

  expect(originalBytes.equals(await sqlite.exportFile())).toBe(true);
});

test('an interrupted migration is run again on the next access', async () => {
  const { placeRepository, sqlite } = createTestContext();
  const stopFailing = sqlite.failStatements(/user_version =/);
  await expect(placeRepository.getPlaces()).rejects.toThrow();

  stopFailing();

  expect(await placeRepository.getPlaces()).toEqual([]);
});

test('concurrent writes are all committed', async () => {
  const { placeRepository, saveRecords } = createTestContext();

  await Promise.all([1, 2, 3].map(() => saveRecords([createPlace()])));

  expect(await placeRepository.getPlaces()).toHaveLength(3);
});

test('a read never sees the rows of a transaction that later fails', async () => {
  const { placeRepository, saveRecords, sqlite } = createTestContext();
  await placeRepository.getPlaces();
  let concurrentRead;
  sqlite.beforeStatement = (sql) => {
    if (sql !== 'COMMIT') return;
    concurrentRead = placeRepository.getPlaces();
    throw new Error('disk I/O error');
  };

  await expect(saveRecords([createPlace()])).rejects.toThrow();

  expect(await concurrentRead).toEqual([]);
});
