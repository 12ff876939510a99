import type { Category } from './categories';

export type ColorScheme = 'light' | 'dark';

const LIGHT_CATEGORY_COLORS: Record<Category, string> = {
  restaurant: '#C92F2A',
  cafe: '#8D5A2B',
  hotel: '#1769BA',
  attraction: '#976000',
  shop: '#BE2D7F',
  museum: '#5247CC',
  bar: '#9230B0',
  park: '#22773B',
  activity: '#08747F',
};

const DARK_CATEGORY_COLORS: Record<Category, string> = {
  restaurant: '#FF8A80',
  cafe: '#DDB083',
  hotel: '#7DB9F5',
  attraction: '#F5C04E',
  shop: '#F78FC6',
  museum: '#ADA6FF',
  bar: '#DA9BF0',
  park: '#7BD394',
  activity: '#63D3DE',
};

/** Colours that are drawn over photos and the map, where the colour scheme has no effect. */
const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  scrim: '#00000099',
  visitedPin: '#7C818A',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  ...LIGHT_CATEGORY_COLORS,
  background: '#FAF9F7',
  surface: '#FFFFFF',
  fieldFill: '#F0EFED',
  border: '#E7E5E1',
  track: '#D5D3CF',
  text: '#1B1E24',
  textMuted: '#5F6672',
  accent: '#C2410C',
  onAccent: '#FFFFFF',
  success: '#22773B',
  warning: '#8A5A00',
  danger: '#BF2626',
  mapLand: '#F6F3EC',
  mapWater: '#CBE0EC',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;

const DARK_COLORS: Palette = {
  ...FIXED_COLORS,
  ...DARK_CATEGORY_COLORS,
  background: '#131211',
  surface: '#1E1D1C',
  fieldFill: '#2B2A28',
  border: '#32302E',
  track: '#484643',
  text: '#F1EFEC',
  textMuted: '#A5A29E',
  accent: '#FF8A4C',
  onAccent: '#241005',
  success: '#7BD394',
  warning: '#F5C04E',
  danger: '#FF8A80',
  mapLand: '#292826',
  mapWater: '#111C26',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Opacity of a colour over `surface` that produces its tinted surface. */
export const TINT_OPACITY: Record<ColorScheme, number> = { light: 0.1, dark: 0.16 };

/** Replaces the blend where it is muddy (warning) or misses the 4.5:1 contrast ratio (accent). */
export const TINT_OVERRIDES: Record<ColorScheme, Partial<Palette>> = {
  light: { accent: '#FEEFE7', warning: '#FFF3D6' },
  dark: {},
};
