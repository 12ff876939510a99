import type { ColorScheme } from './colors';

export const MAP_ZOOM = { country: 4, region: 7.5, city: 11, neighborhood: 14, max: 18 } as const;

/** The highest zoom level in the tile file. MapLibre magnifies those tiles beyond it. */
export const BASEMAP_MAX_ZOOM = 8;

/** The only font stack in the glyph archive. */
export const MAP_FONT = 'Inter';
export const GLYPH_RANGE_COUNT = 256;

/** Diameter in points of the disc in a pin image, without its shadow. */
export const PIN_IMAGE_DIAMETER = 48;

/** The colours that only the map uses. Land and water are in `PALETTES`. */
export const MAP_COLORS = {
  light: { border: '#BDB5A6', cityLabel: '#3B414B', position: '#1A73E8' },
  dark: { border: '#5B5853', cityLabel: '#D2CFCA', position: '#5AA2FF' },
} as const satisfies Record<ColorScheme, Record<string, string>>;
