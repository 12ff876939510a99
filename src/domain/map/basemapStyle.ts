import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';

import { MAP_COLORS } from '../../constants/map';
import type { Theme } from '../theme';
import { buildLabelLayers } from './labelLayers';

/** Where the renderer finds the installed basemap. */
export interface BasemapUrls {
  tilesUrl: string;
  /** Contains the `{fontstack}` and `{range}` tokens. */
  glyphsUrl: string;
}

const SOURCE_ID = 'basemap';

function buildTerrainLayers({ colors, scheme }: Theme): LayerSpecification[] {
  const { border } = MAP_COLORS[scheme];
  const lineLayer = { type: 'line', source: SOURCE_ID, layout: { 'line-join': 'round' } } as const;
  return [
    {
      id: 'water',
      type: 'background',
      paint: {
        'background-color': colors.mapWater,
        // The shore can be a kilometre off, so it recedes where that would mislead.
        'background-opacity': ['interpolate', ['linear'], ['zoom'], 13, 1, 16, 0.35],
      },
    },
    {
      id: 'land',
      type: 'fill',
      source: SOURCE_ID,
      'source-layer': 'land',
      paint: { 'fill-color': colors.mapLand },
    },
    // Without streets, this pattern is what shows that a close view is moving.
    {
      id: 'grid',
      type: 'fill',
      source: SOURCE_ID,
      'source-layer': 'land',
      minzoom: 12,
      paint: {
        'fill-pattern': 'grid',
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 12, 0, 13, 0.4],
      },
    },
    {
      ...lineLayer,
      id: 'rivers',
      'source-layer': 'rivers',
      paint: {
        'line-color': colors.mapWater,
        'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.5, 8, 2],
      },
    },
    {
      ...lineLayer,
      id: 'state-borders',
      'source-layer': 'state-borders',
      paint: { 'line-color': border, 'line-width': 0.6, 'line-dasharray': [4, 3] },
    },
    {
      ...lineLayer,
      id: 'country-borders',
      'source-layer': 'country-borders',
      paint: {
        'line-color': border,
        'line-width': ['interpolate', ['linear'], ['zoom'], 0, 0.4, 8, 1.3],
        // Borders can be a kilometre off.
        'line-opacity': ['interpolate', ['linear'], ['zoom'], 9, 1, 11.5, 0],
      },
    },
  ];
}

/** Without `basemapUrls`, the style is a plain background that needs no files. */
export function buildBasemapStyle(
  theme: Theme,
  basemapUrls: BasemapUrls | null,
): StyleSpecification {
  const background: LayerSpecification = {
    id: 'background',
    type: 'background',
    paint: { 'background-color': theme.colors.mapLand },
  };
  if (!basemapUrls) return { version: 8, sources: {}, layers: [background] };

  return {
    version: 8,
    glyphs: basemapUrls.glyphsUrl,
    sources: { [SOURCE_ID]: { type: 'vector', url: basemapUrls.tilesUrl } },
    layers: [background, ...buildTerrainLayers(theme), ...buildLabelLayers(theme, SOURCE_ID)],
  };
}
