import type { Page } from '@playwright/test';

import { buildCsv, buildZip, readImportFixture } from '../../test/support/importFiles';
import { chooseFile } from '../support/fileActions';
import { openManualTab } from '../support/formActions';
import type { ScreenState } from '../support/screenStates';
import { enterText, getAlert, getButton, getHeading, pressButton } from '../support/userActions';

const FIXTURE_NAMES = ['takeout-new.json', 'takeout-list.csv', 'bookmarks.kml', 'spreadsheet.csv'];
const IMPORT_BUTTON = /^Import \d+ places$/;

function chooseZip(page: Page, files: Record<string, string | Uint8Array>) {
  const name = 'takeout-20270108T120000Z-001.zip';
  return chooseFile(page, 'Import from another app', { name, bytes: buildZip(files) });
}

async function openReview(page: Page) {
  await chooseZip(page, {
    ...Object.fromEntries(FIXTURE_NAMES.map((name) => [name, readImportFixture(name)])),
    'Long notes.csv': `Name,Note\nCity Museum,${'Free on Sundays. '.repeat(300)}`,
    'Settings.json': '{}',
  });
  await getButton(page, IMPORT_BUTTON).waitFor();
}

async function completeImport(page: Page) {
  await openReview(page);
  await pressButton(page, IMPORT_BUTTON);
}

async function suspendWrites(page: Page) {
  await page.evaluate(() => {
    window.someplace.services.placeRepository.writeRecords = () => new Promise(() => {});
  });
}

async function openUnlocatedPlaces(page: Page) {
  await completeImport(page);
  await pressButton(page, 'Find locations');
}

export const states: ScreenState[] = [
  {
    name: 'reading',
    async setUp(page) {
      await openReview(page);
      await page.evaluate(() =>
        window.someplace.stores.import.setState({ step: { name: 'reading' } }),
      );
    },
    getSubject: (page) => getHeading(page, 'Reading your file…'),
  },
  {
    name: 'unreadable',
    setUp: (page) => chooseZip(page, { 'places.csv': Uint8Array.of(0xe9) }),
    getSubject: (page) => getHeading(page, 'Couldn’t read this file'),
  },
  { name: 'review', setUp: openReview, getSubject: (page) => getButton(page, IMPORT_BUTTON) },
  {
    name: 'review-large',
    setUp: (page) => chooseZip(page, { 'places.csv': buildCsv(10_000) }),
    getSubject: (page) => getButton(page, /^Without coordinates/),
  },
  {
    name: 'review-entries',
    async setUp(page) {
      await openReview(page);
      await pressButton(page, /^New places/);
    },
    getSubject: (page) => getHeading(page, 'New places'),
  },
  {
    name: 'progress',
    async setUp(page) {
      await page.evaluate(() => {
        window.someplace.services.importService.importPlaces = (_places, _category, onProgress) =>
          new Promise(() => onProgress(0.6));
      });
      await completeImport(page);
    },
    getSubject: (page) => getHeading(page, /^Importing/),
  },
  {
    name: 'saving',
    async setUp(page) {
      await suspendWrites(page);
      await completeImport(page);
    },
    getSubject: (page) => getHeading(page, 'Saving your places…'),
  },
  {
    name: 'undoing',
    async setUp(page) {
      await completeImport(page);
      await pressButton(page, 'Undo import');
      await suspendWrites(page);
      await pressButton(page, 'Remove');
    },
    getSubject: (page) => getHeading(page, /^Removing/),
  },
  { name: 'done', setUp: completeImport, getSubject: (page) => getHeading(page, /imported$/) },
  {
    name: 'unlocated',
    setUp: openUnlocatedPlaces,
    getSubject: (page) => getHeading(page, 'Not on the map'),
  },
  {
    name: 'find-location',
    async setUp(page) {
      await openUnlocatedPlaces(page);
      await pressButton(page, /^Mercado de San Miguel/);
    },
    getSubject: (page) => getButton(page, 'Open the link'),
  },
  {
    name: 'pasted-link',
    async setUp(page) {
      await pressButton(page, 'Add a place');
      await enterText(page, 'Search for a place', 'geo:48.8584,2.2945(Eiffel Tower)');
    },
    getSubject: (page) => getButton(page, 'Use France as the country'),
  },
  {
    name: 'pasted-short-link',
    async setUp(page) {
      await openManualTab(page);
      await enterText(page, 'Coordinates', 'https://maps.app.goo.gl/ExampleToken12345');
    },
    getSubject: (page) => getAlert(page, 'Link kept in the note'),
  },
];
