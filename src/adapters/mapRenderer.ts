import { NetworkManager } from '@maplibre/maplibre-react-native';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { MAP_GLYPHS_ASSET, MAP_TILES_ASSET } from '../constants/mapAssets';
import { installGlyphs } from '../services/glyphInstaller';
import type { MapRenderer } from '../types/map';
import { fileStorage } from './fileStorage';
import { NativeMapView } from './NativeMapView';

let tileFile: File | undefined;

/**
 * No network is involved in a release build. iOS returns the file in the app bundle. Android copies
 * it from the APK to the cache under its hash, and replaces a copy whose content does not match.
 */
async function getAssetFile(asset: Asset): Promise<File> {
  const { localUri } = await asset.downloadAsync();
  if (!localUri) throw new Error(`Asset has no localUri: name=${asset.name}`);
  return new File(localUri);
}

export const mapRenderer: MapRenderer = {
  MapView: NativeMapView,

  async installBasemap() {
    NetworkManager.setConnected(false);
    // Verifying the copy reads all of it, so this repeats only if Android has cleared the cache.
    if (!tileFile?.exists) tileFile = await getAssetFile(Asset.fromModule(MAP_TILES_ASSET));
    const glyphAsset = Asset.fromModule(MAP_GLYPHS_ASSET);
    const glyphsUrl = await installGlyphs(fileStorage, {
      hash: String(glyphAsset.hash),
      readBytes: async () => (await getAssetFile(glyphAsset)).bytes(),
    });
    return { tilesUrl: tileFile.uri.replace(/^file:\/+/, 'mbtiles:///'), glyphsUrl };
  },
};
