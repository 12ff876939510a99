import { readFileSync } from 'node:fs';

import { createTestContext } from '../../test/support/testContext';
import { createTestSqlite } from '../../test/support/testSqlite';
import { MIGRATIONS } from './migrations';
import { selectReferencedPhotos } from './photoQueries';
import { selectAllRecords } from './placeQueries';
import { createReminderLog } from './reminderLog';

const VERSIONS = MIGRATIONS.map((_, index) => index + 1);

test.each(VERSIONS)('a version %i database opens whole', async (version) => {
  const fixturePath = `test/fixtures/database/version-${version}`;
  const sqlite = createTestSqlite(readFileSync(`${fixturePath}.db`));
  const { database, settingsRepository } = createTestContext({ sqlite });

  const contents = {
    records: await database.read(selectAllRecords),
    photos: await database.read(selectReferencedPhotos),
    settings: await settingsRepository.getSettings(),
    lastFiredTimes: Object.fromEntries(await createReminderLog(database).getLastFiredTimes()),
  };

  expect(contents).toMatchObject(JSON.parse(readFileSync(`${fixturePath}.json`, 'utf8')));
});
