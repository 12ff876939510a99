import { NetworkManager } from '@maplibre/maplibre-react-native';
import { Asset } from 'expo-asset';

import { mapRenderer } from './mapRenderer';

const CACHE_URI = 'file:///data/cache/ExponentAsset-a1b2.mbtiles';
const mockExistingUris = new Set();

jest.mock('@maplibre/maplibre-react-native', () => ({
  NetworkManager: { setConnected: jest.fn() },
}));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({
    uri,
    get exists() {
      return mockExistingUris.has(uri);
    },
  })),
}));
jest.mock('../services/glyphInstaller');

const downloadAsync = jest.fn(async () => {
  mockExistingUris.add(CACHE_URI);
  return { localUri: CACHE_URI };
});

beforeEach(() => {
  jest.clearAllMocks();
  mockExistingUris.clear();
  Asset.fromModule.mockReturnValue({ downloadAsync });
});

test('the tile URL is the absolute path of the local file', async () => {
  const { tilesUrl } = await mapRenderer.installBasemap();

  expect(tilesUrl).toBe('mbtiles:///data/cache/ExponentAsset-a1b2.mbtiles');
});

test('MapLibre is disconnected from the network', async () => {
  await mapRenderer.installBasemap();

  expect(NetworkManager.setConnected).toHaveBeenCalledWith(false);
});

test('the tile file is verified once while it exists', async () => {
  await mapRenderer.installBasemap();

  await mapRenderer.installBasemap();

  expect(downloadAsync).toHaveBeenCalledTimes(1);
});

test('the tile file is copied again after the cache is cleared', async () => {
  await mapRenderer.installBasemap();
  mockExistingUris.clear();

  await mapRenderer.installBasemap();

  expect(mockExistingUris).toContain(CACHE_URI);
});
