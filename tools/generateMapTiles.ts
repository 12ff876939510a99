import { gzipSync } from 'node:zlib';

import type { GeoJSON } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import initSqlJs, { type Database } from 'sql.js';
import { fromGeojsonVt } from 'vt-pbf';

import { BASEMAP_MAX_ZOOM } from '../src/constants/map';
import { buildCityLabels } from './map/cities';
import { writeMapAsset } from './map/files';
import { buildLand } from './map/land';
import {
  buildCountryBorders,
  buildCountryLabels,
  buildRivers,
  buildStateBorders,
} from './map/naturalEarth';

interface TileLayer {
  id: string;
  minzoom: number;
  maxzoom: number;
  buildData: (zoom: number) => GeoJSON;
}

const LAYERS: TileLayer[] = [
  { id: 'land', minzoom: 0, maxzoom: BASEMAP_MAX_ZOOM, buildData: buildLand },
  { id: 'rivers', minzoom: 3, maxzoom: 7, buildData: buildRivers },
  { id: 'state-borders', minzoom: 2, maxzoom: 7, buildData: buildStateBorders },
  { id: 'country-borders', minzoom: 0, maxzoom: BASEMAP_MAX_ZOOM, buildData: buildCountryBorders },
  { id: 'countries', minzoom: 0, maxzoom: 7, buildData: buildCountryLabels },
  { id: 'cities', minzoom: 2, maxzoom: BASEMAP_MAX_ZOOM, buildData: buildCityLabels },
];

const METADATA = {
  name: 'Someplace basemap',
  format: 'pbf',
  minzoom: '0',
  maxzoom: String(BASEMAP_MAX_ZOOM),
  attribution: '© OpenStreetMap contributors (ODbL), GeoNames (CC BY 4.0), Natural Earth',
  json: JSON.stringify({
    vector_layers: LAYERS.map(({ id, minzoom, maxzoom }) => ({ id, minzoom, maxzoom, fields: {} })),
  }),
};

// Most tiles are far smaller than the default page of 4,096 bytes.
const SCHEMA = `
  PRAGMA page_size = 1024;
  CREATE TABLE metadata (name TEXT, value TEXT);
  CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
  CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);
`;

// The last zoom level is magnified, so it uses the finest grid that MapLibre renders.
const MAX_ZOOM_PRECISION = { extent: 8192, tolerance: 0.5 };
const DEFAULT_PRECISION = { extent: 2048, tolerance: 2 };

function insertTiles(database: Database, zoom: number): void {
  const precision = zoom === BASEMAP_MAX_ZOOM ? MAX_ZOOM_PRECISION : DEFAULT_PRECISION;
  const layers = LAYERS.filter(({ minzoom, maxzoom }) => minzoom <= zoom && zoom <= maxzoom).map(
    ({ id, buildData }) => ({
      id,
      // geojson-vt does not simplify the tiles at its maxZoom.
      index: new GeoJSONVT(buildData(zoom), { ...precision, maxZoom: zoom + 1, buffer: 16 }),
    }),
  );

  const tilesPerSide = 2 ** zoom;
  for (let x = 0; x < tilesPerSide; x += 1) {
    for (let y = 0; y < tilesPerSide; y += 1) {
      const entries = layers.flatMap(({ id, index }) => {
        const tile = index.getTile(zoom, x, y);
        return tile?.features.length ? [[id, tile] as const] : [];
      });
      if (entries.length === 0) continue;
      const tile = fromGeojsonVt(Object.fromEntries(entries), {
        version: 2,
        extent: precision.extent,
      });
      // MBTiles counts rows from the south.
      const row = tilesPerSide - 1 - y;
      database.run('INSERT INTO tiles VALUES (?, ?, ?, ?)', [
        zoom,
        x,
        row,
        gzipSync(tile, { level: 9 }),
      ]);
    }
  }
}

async function generateTiles(): Promise<void> {
  const database = new (await initSqlJs()).Database();
  database.run(SCHEMA);
  for (const entry of Object.entries(METADATA))
    database.run('INSERT INTO metadata VALUES (?, ?)', entry);
  for (let zoom = 0; zoom <= BASEMAP_MAX_ZOOM; zoom += 1) insertTiles(database, zoom);
  database.run('VACUUM');
  writeMapAsset('world.mbtiles', database.export());
}

void generateTiles();
