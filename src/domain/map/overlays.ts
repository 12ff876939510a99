import type {
  CircleLayerSpecification,
  FillLayerSpecification,
  LineLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-react-native';
import type { FeatureCollection } from 'geojson';

import { MAP_COLORS, MAP_FONT, MAP_ZOOM, PIN_IMAGE_DIAMETER } from '../../constants/map';
import type { Theme } from '../theme';
import { buildLabelPaint } from './labelLayers';

type OverlayLayer =
  | CircleLayerSpecification
  | FillLayerSpecification
  | LineLayerSpecification
  | SymbolLayerSpecification;
type SymbolLayout = NonNullable<SymbolLayerSpecification['layout']>;

export type OverlayData = Record<
  'reminderArea' | 'position' | 'pins' | 'selectedPin',
  FeatureCollection
>;

/** A GeoJSON source and the layers that draw it over the basemap. */
export interface MapOverlay {
  sourceId: string;
  dataKey: keyof OverlayData;
  sourceOptions?: typeof CLUSTER_OPTIONS;
  layers: OverlayLayer[];
  isPressable?: boolean;
}

const PIN_DIAMETER = 34;
const CLUSTER_DIAMETER = 42;
const NAME_FONT_SIZE = 12.5;
const NAME_GAP = 6;
const COUNT_FONT_SIZE = 14;
// A larger count would overflow its disc.
const COUNT_MAX_SCALE = 1.15;

// Clusters persist at every zoom level, so places at the same coordinates always show their count.
const CLUSTER_OPTIONS = {
  cluster: true,
  clusterRadius: CLUSTER_DIAMETER,
  clusterMaxZoom: MAP_ZOOM.max,
  maxzoom: MAP_ZOOM.max + 1,
};

// The native bridge reads a bare array of strings as an expression, hence `literal`.
const TEXT_FONT: SymbolLayout['text-font'] = ['literal', [MAP_FONT]];

function buildReminderOverlay({ colors }: Theme): MapOverlay {
  const source = 'reminder-area';
  return {
    sourceId: source,
    dataKey: 'reminderArea',
    layers: [
      {
        id: 'reminder-fill',
        type: 'fill',
        source,
        paint: { 'fill-color': colors.accent, 'fill-opacity': 0.1 },
      },
      {
        id: 'reminder-outline',
        type: 'line',
        source,
        paint: { 'line-color': colors.accent, 'line-opacity': 0.6, 'line-width': 1.5 },
      },
    ],
  };
}

function buildPositionOverlay({ colors, scheme }: Theme): MapOverlay {
  const source = 'position';
  const color = MAP_COLORS[scheme].position;
  return {
    sourceId: source,
    dataKey: 'position',
    layers: [
      {
        id: 'position-halo',
        type: 'circle',
        source,
        paint: { 'circle-color': color, 'circle-opacity': 0.18, 'circle-radius': 18 },
      },
      {
        id: 'position-dot',
        type: 'circle',
        source,
        paint: {
          'circle-color': color,
          'circle-radius': 6,
          'circle-stroke-color': colors.white,
          'circle-stroke-width': 2.5,
        },
      },
    ],
  };
}

/** Names have a source of their own, because a missing glyph hides every symbol of its source. */
function buildNameOverlay(theme: Theme): MapOverlay {
  const source = 'pin-names';
  const fontSize = NAME_FONT_SIZE * theme.textScale;
  const layout: SymbolLayout = {
    'text-field': ['get', 'label'],
    'text-font': TEXT_FONT,
    'text-size': fontSize,
    'text-max-width': 9,
    'text-justify': 'auto',
    'text-variable-anchor': ['literal', ['top', 'bottom', 'left', 'right']],
    'text-radial-offset': (PIN_DIAMETER / 2 + NAME_GAP) / fontSize,
    'text-padding': 0,
  };
  const paint = buildLabelPaint(theme, theme.colors.text);
  return {
    sourceId: source,
    dataKey: 'pins',
    sourceOptions: CLUSTER_OPTIONS,
    layers: [{ id: source, type: 'symbol', source, minzoom: MAP_ZOOM.region, layout, paint }],
  };
}

function buildDiscLayout(diameter: number): SymbolLayout {
  return {
    'icon-size': diameter / PIN_IMAGE_DIAMETER,
    'icon-allow-overlap': true,
    'icon-padding': 0,
  };
}

function buildPinOverlay(dataKey: keyof OverlayData, diameter: number): MapOverlay {
  const layout: SymbolLayout = { ...buildDiscLayout(diameter), 'icon-image': ['get', 'image'] };
  return {
    sourceId: dataKey,
    dataKey,
    layers: [{ id: dataKey, type: 'symbol', source: dataKey, filter: ['has', 'image'], layout }],
  };
}

function buildClusterLayer({ colors, textScale }: Theme, source: string): OverlayLayer {
  return {
    id: 'clusters',
    type: 'symbol',
    source,
    filter: ['has', 'point_count'],
    layout: {
      ...buildDiscLayout(CLUSTER_DIAMETER),
      'icon-image': 'cluster',
      'text-field': ['get', 'point_count_abbreviated'],
      'text-font': TEXT_FONT,
      'text-size': COUNT_FONT_SIZE * Math.min(textScale, COUNT_MAX_SCALE),
      'text-allow-overlap': true,
    },
    // The halo thickens the digits, since only one font weight is bundled.
    paint: { 'text-color': colors.white, 'text-halo-color': colors.white, 'text-halo-width': 0.2 },
  };
}

/** Returns the overlays from bottom to top. Without glyphs, pins have no names and no clusters. */
export function buildOverlays(theme: Theme, hasGlyphs: boolean): MapOverlay[] {
  const areas = [buildReminderOverlay(theme), buildPositionOverlay(theme)];
  const pins = { ...buildPinOverlay('pins', PIN_DIAMETER), isPressable: true };
  const selectedPin = buildPinOverlay('selectedPin', PIN_IMAGE_DIAMETER);
  if (!hasGlyphs) return [...areas, pins, selectedPin];

  const clusterLayer = buildClusterLayer(theme, pins.sourceId);
  return [
    ...areas,
    buildNameOverlay(theme),
    { ...pins, sourceOptions: CLUSTER_OPTIONS, layers: [...pins.layers, clusterLayer] },
    selectedPin,
  ];
}
