import { readFileSync } from 'node:fs';

import { createFakeFileStorage } from '../../dev/fakes/fakeFileStorage';
import { GLYPH_RANGE_COUNT, MAP_FONT } from '../constants/map';
import { installGlyphs } from './glyphInstaller';

const ARCHIVE_BYTES = readFileSync('assets/map/glyphs.zip');

let fileStorage;

beforeEach(() => {
  fileStorage = createFakeFileStorage();
});

function createArchive(hash = 'current') {
  return { hash, readBytes: jest.fn(async () => ARCHIVE_BYTES) };
}

test('the returned URL resolves to a file for every range', async () => {
  const url = await installGlyphs(fileStorage, createArchive());

  const expectedUris = Array.from({ length: GLYPH_RANGE_COUNT }, (_, index) =>
    url.replace('{fontstack}', MAP_FONT).replace('{range}', `${index * 256}-${index * 256 + 255}`),
  );
  expect([...fileStorage.files.keys()].map(fileStorage.getUri)).toEqual(expectedUris);
});

test('a complete installation is not extracted again', async () => {
  const archive = createArchive();
  await installGlyphs(fileStorage, archive);

  await installGlyphs(fileStorage, archive);

  expect(archive.readBytes).toHaveBeenCalledTimes(1);
});

test('an interrupted installation is completed', async () => {
  const path = `glyphs/current-${MAP_FONT}-0-255.pbf`;
  await installGlyphs(fileStorage, createArchive());
  fileStorage.files.delete(path);
  fileStorage.files.set(`${path}.tmp`, new Uint8Array());

  await installGlyphs(fileStorage, createArchive());

  expect(fileStorage.files.has(path)).toBe(true);
});

test('the files of an earlier archive are deleted', async () => {
  await installGlyphs(fileStorage, createArchive('earlier'));

  await installGlyphs(fileStorage, createArchive());

  expect([...fileStorage.files.keys()].filter((path) => path.includes('earlier'))).toEqual([]);
});
