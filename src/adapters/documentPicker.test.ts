import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

async function pickDocument() {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.gpx');
  copy.create({ intermediates: true, overwrite: true });
  copy.write(Uint8Array.of(1, 2, 3, 4, 5));
  const asset = { uri: copy.uri, name: 'favorites.gpx', size: null };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return { copy, document: await documentPicker.pickDocument() };
}

test('the picker offers every file type and copies the choice', async () => {
  await pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('a cancelled picker returns null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('a document has the original name and the size of its copy', async () => {
  const { document } = await pickDocument();

  expect(document).toMatchObject({ name: 'favorites.gpx', size: 5 });
});

test('readBytes returns the requested range', async () => {
  const { document } = await pickDocument();

  expect(await document.readBytes(1, 3)).toEqual(Uint8Array.of(2, 3, 4));
});

test('delete removes the copy and can be repeated', async () => {
  const { copy, document } = await pickDocument();

  await document.delete();
  await document.delete();

  expect(copy.exists).toBe(false);
});

test('deleteCopies removes the copies and can be repeated', async () => {
  const { copy } = await pickDocument();

  await documentPicker.deleteCopies();
  await documentPicker.deleteCopies();

  expect(copy.exists).toBe(false);
});
