import type { Page } from '@playwright/test';

import { openImportExport } from '../support/fileActions';
import type { ScreenState } from '../support/screenStates';
import { getAlert, getButton, pressButton } from '../support/userActions';

async function openExportSheet(page: Page, rowName: RegExp) {
  await openImportExport(page);
  await pressButton(page, rowName);
}

export const states: ScreenState[] = [
  {
    name: 'menu',
    appOptions: { seed: 'sample' },
    setUp: openImportExport,
    getSubject: (page) => getButton(page, /^Back up/),
  },
  {
    name: 'menu-empty',
    setUp: openImportExport,
    getSubject: (page) => page.getByText('No places to back up yet'),
  },
  {
    name: 'preparing',
    appOptions: { seed: 'sample' },
    async setUp(page) {
      await page.evaluate(() => {
        const { photoFiles } = window.someplace.services;
        const { readPhoto } = photoFiles;
        let readCount = 0;
        photoFiles.readPhoto = (id) => (readCount++ < 2 ? readPhoto(id) : new Promise(() => {}));
      });
      await openExportSheet(page, /^Back up/);
    },
    getSubject: (page) => page.getByText(/^2 of \d+ photos/),
  },
  {
    name: 'ready',
    appOptions: { seed: 'sample' },
    setUp: (page) => openExportSheet(page, /^Back up/),
    getSubject: (page) => getButton(page, 'Save to folder'),
  },
  {
    name: 'omitted-places',
    appOptions: { seed: 'sample' },
    setUp: (page) => openExportSheet(page, /^GPX/),
    getSubject: (page) => getAlert(page, '1 place left out'),
  },
  {
    name: 'storage-full',
    appOptions: { seed: 'sample' },
    async setUp(page) {
      await page.evaluate(() => {
        window.someplace.services.sharing.createFile = () => Promise.reject(new Error('ENOSPC'));
      });
      await openExportSheet(page, /^Back up/);
    },
    getSubject: (page) => getButton(page, 'Try again'),
  },
];
