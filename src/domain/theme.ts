import {
  PALETTES,
  TINT_OPACITY,
  TINT_OVERRIDES,
  type ColorName,
  type ColorScheme,
  type Palette,
} from '../constants/colors';
import { EFFECTIVE_TEXT_SCALE_MAX } from '../constants/limits';
import {
  FONT_FAMILIES,
  LARGE_TEXT_SCALE,
  TEXT_VARIANTS,
  VARIANT_MAX_SCALES,
  type FontWeight,
  type TextVariant,
} from '../constants/typography';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  /** The app's text scale multiplied by the system font scale, capped. */
  textScale: number;
  isLargeText: boolean;
}

interface FontStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
  letterSpacing: number;
}

const CHANNEL_OFFSETS = [1, 3, 5];

export function createTheme(scheme: ColorScheme, appScale: number, systemScale: number): Theme {
  const textScale = Math.min(appScale * systemScale, EFFECTIVE_TEXT_SCALE_MAX);
  return {
    scheme,
    colors: PALETTES[scheme],
    textScale,
    isLargeText: textScale >= LARGE_TEXT_SCALE,
  };
}

export function getFontStyle(theme: Theme, variant: TextVariant, weight?: FontWeight): FontStyle {
  const metrics = TEXT_VARIANTS[variant];
  const scale = Math.min(theme.textScale, VARIANT_MAX_SCALES[variant] ?? Infinity);
  return {
    fontFamily: FONT_FAMILIES[weight ?? metrics.weight],
    fontSize: metrics.fontSize * scale,
    lineHeight: Math.round(metrics.lineHeight * scale),
    letterSpacing: metrics.letterSpacing * scale,
  };
}

/** Returns the opaque `#RRGGBB` colour of `colorName` blended over `surface`. */
export function getTintColor({ scheme, colors }: Theme, colorName: ColorName): string {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const foreground = parseInt(colors[colorName].slice(offset, offset + 2), 16);
    const background = parseInt(colors.surface.slice(offset, offset + 2), 16);
    const blended = Math.round(background + (foreground - background) * TINT_OPACITY[scheme]);
    return blended.toString(16).padStart(2, '0');
  });
  return TINT_OVERRIDES[scheme][colorName] ?? `#${channels.join('')}`;
}
