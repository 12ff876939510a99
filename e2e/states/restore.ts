import type { Page } from '@playwright/test';

import { generatePlaces } from '../../dev/data/generatePlaces';
import { createLongNamePlaces } from '../../dev/data/longNamePlaces';
import { createSamplePlaces } from '../../dev/data/samplePlaces';
import { getPhotoPath } from '../../src/domain/photo';
import { buildTombstone } from '../../src/domain/place';
import { buildBackupArchive } from '../../test/support/backupArchives';
import { chooseFile, openImportExport } from '../support/fileActions';
import type { ScreenState } from '../support/screenStates';
import { getAlert, getButton, getHeading, pressButton } from '../support/userActions';

const PAST_DATE = new Date('2024-06-01T12:00:00.000Z');
const FUTURE_DATE = new Date('2099-01-01T12:00:00.000Z');
const SAMPLE_PLACES = createSamplePlaces(PAST_DATE);
const NEW_PLACES = generatePlaces(12, 1);
const ARCHIVE = buildBackupArchive([...SAMPLE_PLACES, ...NEW_PLACES]);

async function openBackup(page: Page, bytes: Uint8Array) {
  await openImportExport(page);
  const name = 'someplace-2027-01-01-120000.zip';
  await chooseFile(page, /^Restore a backup/, { name, bytes });
}

export const states: ScreenState[] = [
  {
    name: 'opening',
    async setUp(page) {
      await page.evaluate(() => {
        window.someplace.services.restoreService.reviewBackup = () => new Promise(() => {});
      });
      await openBackup(page, ARCHIVE);
    },
    getSubject: (page) => getHeading(page, 'Reading your backup…'),
  },
  {
    name: 'review',
    appOptions: { seed: 'sample' },
    async setUp(page) {
      await page.evaluate(
        (ids) => window.someplace.services.placeService.deletePlaces(ids),
        SAMPLE_PLACES.slice(0, 7).map((place) => place.id),
      );
      await openBackup(page, ARCHIVE);
    },
    getSubject: (page) => getHeading(page, 'Deleted since this backup'),
  },
  {
    name: 'removable-places',
    appOptions: { seed: 'long-names' },
    async setUp(page) {
      const places = createLongNamePlaces(PAST_DATE);
      const tombstones = places.map((place) => buildTombstone(place, FUTURE_DATE));
      await openBackup(page, buildBackupArchive([...NEW_PLACES, ...tombstones, { id: 'invalid' }]));
    },
    getSubject: (page) => getHeading(page, /^Deleted in this backup/),
  },
  {
    name: 'no-changes',
    appOptions: { seed: 'sample' },
    setUp: (page) => openBackup(page, buildBackupArchive(SAMPLE_PLACES)),
    getSubject: (page) => getAlert(page, 'Nothing to restore'),
  },
  {
    name: 'restoring',
    async setUp(page) {
      await page.evaluate(() => {
        let writeCount = 0;
        window.someplace.services.photoFiles.writePhoto = () =>
          writeCount++ < 3 ? Promise.resolve() : new Promise(() => {});
      });
      await openBackup(page, ARCHIVE);
      await pressButton(page, 'Restore');
    },
    getSubject: (page) => page.getByText('3 of 4 photos'),
  },
  {
    name: 'complete',
    async setUp(page) {
      await openBackup(page, ARCHIVE);
      await pressButton(page, 'Restore');
    },
    getSubject: (page) => getHeading(page, 'Backup restored'),
  },
  {
    name: 'damaged-photo',
    async setUp(page) {
      const damagedFiles = { [getPhotoPath(NEW_PLACES[0].photoId)]: Uint8Array.of(0) };
      await openBackup(page, buildBackupArchive(NEW_PLACES, damagedFiles));
      await pressButton(page, 'Restore');
    },
    getSubject: (page) => getButton(page, 'Restore everything else'),
  },
  {
    name: 'unreadable',
    setUp: (page) => openBackup(page, ARCHIVE.slice(0, 1000)),
    getSubject: (page) => getHeading(page, 'Can’t restore this file'),
  },
];
