import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import type { FakeFile } from '../../dev/fakes/fakeDocumentPicker';
import { pressButton, selectTab } from './userActions';

export async function openImportExport(page: Page) {
  await selectTab(page, 'Settings');
  await pressButton(page, 'Import and export');
}

/** Presses a button that opens the file chooser, and chooses `file`. */
export async function chooseFile(page: Page, buttonName: string | RegExp, file: FakeFile) {
  const pendingChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  const chooser = await pendingChooser;
  const buffer = Buffer.from(file.bytes);
  await chooser.setFiles({ name: file.name, mimeType: 'application/octet-stream', buffer });
}

/** Presses a button that shares or saves a file, and returns the download. */
export async function downloadFile(page: Page, buttonName: string): Promise<FakeFile> {
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const download = await pendingDownload;
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
