import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { createByteSource } from '../byteSource';
import { readZipEntries, ZipError } from './zipReader';
import { createZipWriter } from './zipWriter';

const FILES = { 'note.txt': strToU8('Lisbon '.repeat(20)) };

function readFixture(fileName) {
  return new Uint8Array(readFileSync(`test/fixtures/zip/${fileName}`));
}

async function readFiles(archive) {
  const files = {};
  for (const entry of await readZipEntries(createByteSource(archive))) {
    files[entry.path] = await entry.readBytes();
  }
  return files;
}

async function writeFiles(files) {
  const chunks = [];
  const writer = createZipWriter(async (chunk) => void chunks.push(chunk), new Date(2027, 0, 1));
  for (const [path, bytes] of Object.entries(files)) await writer.addEntry(path, bytes);
  await writer.finishArchive();
  return new Uint8Array(Buffer.concat(chunks));
}

test('another reader opens a written archive', async () => {
  expect(unzipSync(await writeFiles(FILES))).toEqual(FILES);
});

test('an entry that contains zip signatures is read back whole', async () => {
  const files = { 'photo.jpg': await writeFiles(FILES), ...FILES };

  expect(await readFiles(await writeFiles(files))).toEqual(files);
});

test.each([
  ['deflated entries', zipSync(FILES)],
  ['Zip64 records', readFixture('zip64.zip')],
  ['trailing bytes', Uint8Array.of(...zipSync(FILES), ...strToU8('comment'))],
])('an archive with %s is read', async (_, archive) => {
  expect(await readFiles(archive)).toEqual(FILES);
});

test('an empty archive has no entries', async () => {
  expect(await readFiles(zipSync({}))).toEqual({});
});

test('backslashes in a path become slashes', async () => {
  const files = await readFiles(zipSync({ 'photos\\a.jpg': Uint8Array.of(1) }));

  expect(Object.keys(files)).toEqual(['photos/a.jpg']);
});

test('listing a large archive reads only its end', async () => {
  const source = createByteSource(await writeFiles({ 'photo.jpg': new Uint8Array(1_000_000) }));
  jest.spyOn(source, 'readBytes');

  await readZipEntries(source);

  const byteCount = source.readBytes.mock.calls.reduce((sum, [, length]) => sum + length, 0);
  expect(byteCount).toBeLessThan(70_000);
});

test.each([
  ['an empty file', new Uint8Array(), 'notZip'],
  ['a text file', strToU8('name,lat,lng'), 'notZip'],
  ['a truncated archive', zipSync(FILES).slice(0, -10), 'damaged'],
  ['an encrypted entry', readFixture('encrypted.zip'), 'unsupported'],
])('%s is rejected', async (_, archive, code) => {
  await expect(readFiles(archive)).rejects.toMatchObject({ code });
});

test('a changed byte gives the original content or a ZipError', async () => {
  const archives = fc.constantFrom(await writeFiles(FILES), readFixture('zip64.zip'));

  await fc.assert(
    fc.asyncProperty(archives, fc.nat(), fc.nat(255), async (archive, index, byte) => {
      const outcome = await readFiles(archive.with(index % archive.length, byte)).then(
        (files) => Object.values(files),
        (error) => error.constructor,
      );
      expect([ZipError, [], Object.values(FILES)]).toContainEqual(outcome);
    }),
    { seed: 1, numRuns: 500 },
  );
});
