import type { Page } from '@playwright/test';

import {
  CAMERA_MODEL,
  createJpeg,
  createRotatedJpegWithGps,
  drawImage,
  readImageMetadata,
  readPixelColor,
} from '../../test/support/images';
import { openManualTab, searchForPlace } from '../support/formActions';
import { openApp } from '../support/openApp';
import { pickImage, setPickerState } from '../support/photoActions';
import { expect, test } from '../support/test';
import { enterText, getButton, pressButton } from '../support/userActions';

// The little-endian id of the EXIF tag that points to the GPS data.
const GPS_INFO_TAG = Buffer.from([0x25, 0x88]);

async function openForm(page: Page) {
  await openApp(page);
  await openManualTab(page);
  await enterText(page, 'Name', 'Night Owl');
}

async function savePlaceWithPhoto(page: Page, image: Buffer) {
  await openForm(page);
  await pickImage(page, image);
  await getButton(page, 'Replace photo').waitFor();
  await pressButton(page, 'Save');
  await getButton(page, 'View photo').waitFor();
}

async function readStoredPhoto(page: Page) {
  const bytes = await page.evaluate(async () => {
    const { placeRepository, photoFiles } = window.someplace.services;
    const [place] = await placeRepository.getPlaces();
    return photoFiles.readPhoto(place.photoId);
  });
  return Buffer.from(bytes);
}

test('a rotated 4000 px JPEG is stored upright at 1600 px', async ({ page }) => {
  await savePlaceWithPhoto(page, await createRotatedJpegWithGps());

  const bytes = await readStoredPhoto(page);
  expect(await readImageMetadata(bytes)).toMatchObject({
    format: 'jpeg',
    width: 1200,
    height: 1600,
  });
  expect(await readPixelColor(bytes, 1100, 100)).toBe('red');
  expect(await readPixelColor(bytes, 100, 1500)).toBe('blue');
});

test('the stored photo has no EXIF or GPS data', async ({ page }) => {
  const original = await createRotatedJpegWithGps();
  expect((await readImageMetadata(original)).exif.includes(GPS_INFO_TAG)).toBe(true);

  await savePlaceWithPhoto(page, original);

  const bytes = await readStoredPhoto(page);
  expect((await readImageMetadata(bytes)).exif).toBeUndefined();
  expect(bytes.includes(CAMERA_MODEL)).toBe(false);
});

for (const [name, image, width, height] of [
  ['panorama', drawImage(8000, 1000).jpeg(), 1600, 200],
  ['tiny image', drawImage(16, 12).jpeg(), 16, 12],
  ['PNG', drawImage(1170, 2532).png(), 739, 1600],
] as const) {
  test(`a ${name} is stored as a ${width}×${height} JPEG`, async ({ page }) => {
    await savePlaceWithPhoto(page, await image.toBuffer());

    const metadata = await readImageMetadata(await readStoredPhoto(page));
    expect(metadata).toMatchObject({ format: 'jpeg', width, height });
  });
}

test('the row shows the 256 px thumbnail after a reload', async ({ page }) => {
  await savePlaceWithPhoto(page, await createJpeg());

  await page.reload();

  await expect(page.getByAltText('Thumbnail of Night Owl')).toHaveJSProperty('naturalWidth', 256);
});

test('a photo can be added to a search result', async ({ page }) => {
  await openApp(page);
  await searchForPlace(page, 'azulejo');
  await pressButton(page, /^Museu Nacional do Azulejo/);

  await pickImage(page, await createJpeg(400, 300));

  await expect(page.getByAltText('Attached photo')).toHaveJSProperty('naturalWidth', 400);
});

test('the form returns with its text and the photo after the app was destroyed', async ({
  page,
}) => {
  await openForm(page);
  await setPickerState(page, { shouldDestroyApp: true });
  const reload = page.waitForEvent('load');

  await pickImage(page, await createJpeg(400, 300), 'Take a photo');
  await reload;

  await expect(page.getByAltText('Attached photo')).toHaveJSProperty('naturalWidth', 400);
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toHaveValue('Night Owl');
});
