import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { MAP_FONT } from '../../constants/map';
import { createTheme } from '../theme';
import { buildBasemapStyle } from './basemapStyle';
import { buildPinFeatures } from './features';
import { buildOverlays } from './overlays';

const URLS = { tilesUrl: 'mbtiles:///world.mbtiles', glyphsUrl: 'file:///{fontstack}-{range}.pbf' };

function buildStyle({ scheme = 'light', textScale = 1, urls = URLS } = {}) {
  const theme = createTheme(scheme, textScale, 1);
  const style = buildBasemapStyle(theme, urls);
  for (const { sourceId, sourceOptions, layers } of buildOverlays(theme, urls !== null)) {
    style.sources[sourceId] = { type: 'geojson', data: buildPinFeatures([]), ...sourceOptions };
    style.layers.push(...layers);
  }
  return style;
}

function getTextLayers(style) {
  return style.layers.filter((layer) => layer.layout?.['text-field']);
}

function getLayer(style, layerId) {
  return style.layers.find((layer) => layer.id === layerId);
}

describe.each(['light', 'dark'])('the %s style', (scheme) => {
  test('passes the style validator', () => {
    expect(validateStyleMin(buildStyle({ scheme }))).toEqual([]);
  });

  test('passes the style validator without the basemap', () => {
    expect(validateStyleMin(buildStyle({ scheme, urls: null }))).toEqual([]);
  });

  test('contains no URL but those of the installed files', () => {
    const urls = JSON.stringify(buildStyle({ scheme })).match(/[^"]*\/\/[^"]*/g);

    expect(urls).toEqual([URLS.glyphsUrl, URLS.tilesUrl]);
  });
});

test('every text layer uses the bundled font', () => {
  const fonts = getTextLayers(buildStyle()).map((layer) => layer.layout['text-font'].flat().at(-1));

  expect(new Set(fonts)).toEqual(new Set([MAP_FONT]));
});

test('pins and their names have separate sources', () => {
  const style = buildStyle();

  expect(getLayer(style, 'pin-names').source).not.toBe(getLayer(style, 'pins').source);
});

test('without the basemap, no layer needs glyphs', () => {
  expect(getTextLayers(buildStyle({ urls: null }))).toEqual([]);
});

test('capital labels take precedence over country labels', () => {
  const layerIds = buildStyle().layers.map((layer) => layer.id);

  expect(layerIds.slice(layerIds.indexOf('country-labels'))).toContain('capital-labels');
});

test.each(['country-labels', 'capital-labels', 'district-labels', 'pin-names'])(
  '%s follow the text size',
  (layerId) => {
    const getTextSize = (textScale) =>
      getLayer(buildStyle({ textScale }), layerId).layout['text-size'];

    expect(getTextSize(1.5)).toBe(1.5 * getTextSize(1));
  },
);
