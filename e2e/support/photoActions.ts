import type { Page } from '@playwright/test';

import type { FakePhotoPickerState } from '../../dev/fakes/fakePhotoPicker';
import { pressButton } from './userActions';

/** Presses a photo source's button and returns the browser's file chooser, still open. */
export async function openPicker(page: Page, buttonName = 'Choose from library') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  return fileChooser;
}

export async function pickImage(page: Page, buffer: Buffer, buttonName?: string) {
  const fileChooser = await openPicker(page, buttonName);
  // The browser detects the real format from the content.
  await fileChooser.setFiles({ name: 'picture.jpg', mimeType: 'image/jpeg', buffer });
}

export function setPickerState(page: Page, state: Partial<FakePhotoPickerState>) {
  return page.evaluate(
    (changes) => window.someplace.fakes.photoPicker.state.setState(changes),
    state,
  );
}
