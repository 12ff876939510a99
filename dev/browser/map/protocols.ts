import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';
import { gunzipSync, unzipSync } from 'fflate';
import { addProtocol } from 'maplibre-gl';

import { BASEMAP_MAX_ZOOM } from '../../../src/constants/map';
import { MAP_GLYPHS_ASSET, MAP_TILES_ASSET } from '../../../src/constants/mapAssets';
import type { BasemapUrls } from '../../../src/domain/map/basemapStyle';

const URLS: BasemapUrls = {
  tilesUrl: 'mbtiles://world',
  glyphsUrl: 'glyphs://{fontstack}-{range}.pbf',
};
const TILE_JSON = { tiles: ['mbtiles://{z}/{x}/{y}'], scheme: 'tms', maxzoom: BASEMAP_MAX_ZOOM };
const TILE_QUERY =
  'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?';

let isInstalled = false;

async function fetchAsset(moduleId: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(moduleId).uri);
  if (!response.ok) throw new Error(`Asset request failed: status=${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

function removeScheme(url: string): string {
  return url.replace(/^\w+:\/\//, '');
}

/** Lets maplibre-gl read the same tile file and glyph archive as the phone. */
export async function installProtocols(): Promise<BasemapUrls> {
  if (isInstalled) return URLS;
  const database = await deserializeDatabaseAsync(await fetchAsset(MAP_TILES_ASSET));
  const glyphFiles = unzipSync(await fetchAsset(MAP_GLYPHS_ASSET));

  addProtocol('mbtiles', async ({ url }) => {
    if (url === URLS.tilesUrl) return { data: TILE_JSON };
    const tileAddress = removeScheme(url).split('/').map(Number);
    const row = await database.getFirstAsync<{ tile_data: Uint8Array }>(TILE_QUERY, tileAddress);
    return { data: row ? gunzipSync(row.tile_data).buffer : new ArrayBuffer(0) };
  });

  addProtocol('glyphs', async ({ url }) => {
    const bytes = glyphFiles[removeScheme(url)];
    if (!bytes) throw new Error(`Glyph range is missing: url=${url}`);
    return { data: bytes.slice().buffer };
  });

  isInstalled = true;
  return URLS;
}
