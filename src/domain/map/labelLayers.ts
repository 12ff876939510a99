import type { SymbolLayerSpecification } from '@maplibre/maplibre-react-native';

import { MAP_COLORS, MAP_FONT, MAP_ZOOM } from '../../constants/map';
import type { Theme } from '../theme';

type SettlementKind = 'district' | 'town' | 'city' | 'capital';

const FONT_SIZES = { district: 11, town: 11.5, city: 12.5, capital: 13.5, country: 11 };
/** Distances in points from a settlement to its label. */
const DOT_CLEARANCE = 5;
const PIN_CLEARANCE = 32;

// The mini-map shows the world at zoom 0, where its edges would cut most labels.
const COUNTRY_LABEL_MIN_ZOOM = 0.25;

export function buildLabelPaint(
  { colors }: Theme,
  color: string,
): SymbolLayerSpecification['paint'] {
  return { 'text-color': color, 'text-halo-color': colors.mapLand, 'text-halo-width': 1.2 };
}

function buildSettlementLayer(
  theme: Theme,
  source: string,
  kind: SettlementKind,
): SymbolLayerSpecification {
  const isMajor = kind === 'city' || kind === 'capital';
  const fontSize = FONT_SIZES[kind] * theme.textScale;
  const near = DOT_CLEARANCE / fontSize;
  // A large city moves its label clear of a pin that covers it.
  const far = (isMajor ? PIN_CLEARANCE : DOT_CLEARANCE) / fontSize;
  return {
    id: `${kind}-labels`,
    type: 'symbol',
    source,
    'source-layer': 'cities',
    filter: ['all', ['==', ['get', 'kind'], kind], ['<=', ['get', 'minZoom'], ['zoom']]],
    layout: {
      'symbol-sort-key': ['get', 'minZoom'],
      'icon-image': ['step', ['zoom'], 'city', MAP_ZOOM.city, ''],
      'icon-optional': true,
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONT],
      'text-size': fontSize,
      'text-max-width': 8,
      'text-padding': isMajor ? 2 : 6,
      // prettier-ignore
      'text-variable-anchor-offset': [
        'bottom', [0, -near],
        'top', [0, near],
        'left', [far, 0],
        'right', [-far, 0],
      ],
    },
    paint: buildLabelPaint(
      theme,
      isMajor ? MAP_COLORS[theme.scheme].cityLabel : theme.colors.textMuted,
    ),
  };
}

function buildCountryLayer(theme: Theme, source: string): SymbolLayerSpecification {
  return {
    id: 'country-labels',
    type: 'symbol',
    source,
    'source-layer': 'countries',
    minzoom: COUNTRY_LABEL_MIN_ZOOM,
    layout: {
      'symbol-sort-key': ['get', 'rank'],
      'text-field': ['get', 'name'],
      'text-font': [MAP_FONT],
      'text-size': FONT_SIZES.country * theme.textScale,
      'text-transform': 'uppercase',
      'text-letter-spacing': 0.14,
      'text-max-width': 7,
      'text-variable-anchor': ['center', 'top', 'bottom'],
      'text-radial-offset': 1.5,
    },
    paint: buildLabelPaint(theme, theme.colors.textMuted),
  };
}

/** MapLibre positions the labels of later layers first, so a country never hides its capital. */
export function buildLabelLayers(theme: Theme, source: string): SymbolLayerSpecification[] {
  return [
    buildSettlementLayer(theme, source, 'district'),
    buildSettlementLayer(theme, source, 'town'),
    buildSettlementLayer(theme, source, 'city'),
    buildCountryLayer(theme, source),
    buildSettlementLayer(theme, source, 'capital'),
  ];
}
