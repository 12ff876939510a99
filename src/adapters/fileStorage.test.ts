import { Directory, File, Paths } from 'expo-file-system';

import { isStorageFullError } from '../domain/errors';
import { fileStorage } from './fileStorage';

// jest-expo backs expo-file-system with the library's own in-memory file system.
const PATH = 'photos/first.jpg';
const OLD_BYTES = Uint8Array.of(1, 2, 3);
const NEW_BYTES = Uint8Array.of(4, 5, 6, 7);

function truncateNextWrite() {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(function (bytes) {
    write.call(this, bytes.slice(0, 1));
  });
}

function createCacheFile() {
  const file = new File(Paths.cache, 'ImagePicker/picked.jpg');
  file.create({ intermediates: true, overwrite: true });
  file.write(NEW_BYTES);
  return file;
}

afterEach(() => {
  jest.restoreAllMocks();
  const directory = new Directory(Paths.document, 'photos');
  if (directory.exists) directory.delete();
});

test('a written file is stored under the document directory', async () => {
  await fileStorage.writeFile(PATH, OLD_BYTES);

  expect(await fileStorage.findUri(PATH)).toBe(`${Paths.document.uri}${PATH}`);
  expect(await fileStorage.listFiles('photos')).toEqual(['first.jpg']);
});

test('writeFile replaces an existing file', async () => {
  await fileStorage.writeFile(PATH, OLD_BYTES);

  await fileStorage.writeFile(PATH, NEW_BYTES);

  expect(await fileStorage.readFile(PATH)).toEqual(NEW_BYTES);
});

test('a short write is reported as full storage', async () => {
  truncateNextWrite();

  expect(await fileStorage.writeFile(PATH, NEW_BYTES).catch(isStorageFullError)).toBe(true);
});

test('a short write leaves only the previous file', async () => {
  await fileStorage.writeFile(PATH, OLD_BYTES);
  truncateNextWrite();

  await expect(fileStorage.writeFile(PATH, NEW_BYTES)).rejects.toThrow();

  expect(await fileStorage.readFile(PATH)).toEqual(OLD_BYTES);
  expect(await fileStorage.listFiles('photos')).toEqual(['first.jpg']);
});

test('a deleted file has no URI', async () => {
  await fileStorage.writeFile(PATH, OLD_BYTES);

  await fileStorage.deleteFile(PATH);

  expect(await fileStorage.findUri(PATH)).toBeNull();
});

test('deleting a missing file has no effect', async () => {
  await expect(fileStorage.deleteFile(PATH)).resolves.toBeUndefined();
});

test('a missing directory has no files', async () => {
  expect(await fileStorage.listFiles('missing')).toEqual([]);
  expect(await fileStorage.listCacheFiles('missing')).toEqual([]);
});

test('a listed cache file can be read by its URI', async () => {
  createCacheFile();

  const [uri] = await fileStorage.listCacheFiles('ImagePicker');

  expect(await fileStorage.readCacheFile(uri)).toEqual(NEW_BYTES);
});

test('deleteCacheFile deletes the file at a URI', async () => {
  const file = createCacheFile();

  await fileStorage.deleteCacheFile(file.uri);

  expect(file.exists).toBe(false);
});
