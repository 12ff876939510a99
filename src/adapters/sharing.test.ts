import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const cachedFile = new File(Paths.cache, 'exports', 'backup.zip');
const pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync');

function createFile() {
  return sharing.createFile('backup.zip', 'application/zip');
}

test('appended chunks form one file in the cache', async () => {
  const file = await createFile();

  await file.appendBytes(Uint8Array.of(1, 2));
  await file.appendBytes(Uint8Array.of(3));

  expect(await cachedFile.bytes()).toEqual(Uint8Array.of(1, 2, 3));
});

test('share passes the URI and the MIME type', async () => {
  await (await createFile()).share();

  expect(shareAsync).toHaveBeenCalledWith(cachedFile.uri, { mimeType: 'application/zip' });
});

test('saveToDirectory copies the file into the chosen directory', async () => {
  pickDirectory.mockResolvedValue(Paths.document);

  expect(await (await createFile()).saveToDirectory()).toBe(true);
  expect(new File(Paths.document, 'backup.zip').exists).toBe(true);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'saveToDirectory returns false for %s',
  async (code) => {
    pickDirectory.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

    expect(await (await createFile()).saveToDirectory()).toBe(false);
  },
);

test('saveToDirectory rejects with any other error', async () => {
  pickDirectory.mockRejectedValue(new Error('No activity'));

  await expect((await createFile()).saveToDirectory()).rejects.toThrow('No activity');
});

test('a listed file has its modification time', async () => {
  await createFile();

  expect(await sharing.listFiles()).toMatchObject([
    { modifiedAt: new Date(cachedFile.lastModified) },
  ]);
});

test('a listed file can be deleted', async () => {
  await createFile();
  const [listedFile] = await sharing.listFiles();

  await listedFile.delete();

  expect(cachedFile.exists).toBe(false);
});
