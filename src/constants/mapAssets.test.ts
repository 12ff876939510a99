import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { createTestSqlite } from '../../test/support/testSqlite';
import { CATEGORIES } from './categories';
import { PALETTES } from './colors';
import { BASEMAP_MAX_ZOOM } from './map';

const TILE_FILE_BYTES = readFileSync('assets/map/world.mbtiles');

async function readPinColor(imageName) {
  const pixelBesideIcon = { left: 13, top: 30, width: 1, height: 1 };
  const pixel = await sharp(`assets/map/images/${imageName}.png`)
    .extract(pixelBesideIcon)
    .removeAlpha()
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex').toUpperCase()}`;
}

test('the tile file is at most 30 MB', () => {
  expect(TILE_FILE_BYTES.byteLength).toBeLessThanOrEqual(30_000_000);
});

test('the tile file has the metadata that MapLibre reads', async () => {
  const rows = await createTestSqlite(TILE_FILE_BYTES).selectRows('SELECT * FROM metadata');

  expect(Object.fromEntries(rows.map(({ name, value }) => [name, value]))).toMatchObject({
    format: 'pbf',
    minzoom: '0',
    maxzoom: String(BASEMAP_MAX_ZOOM),
  });
});

test.each(CATEGORIES)('the %s pin has its category colour', async (category) => {
  expect(await readPinColor(category)).toBe(PALETTES.light[category]);
});

test.each(CATEGORIES)('the visited %s pin is grey', async (category) => {
  expect(await readPinColor(`${category}-visited`)).toBe(PALETTES.light.visitedPin);
});
