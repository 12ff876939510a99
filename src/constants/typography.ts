/** One family per weight: Android falls back to the system font for an undeclared `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  title: { fontSize: 30, lineHeight: 36, letterSpacing: -0.6, weight: 'bold' },
  display: { fontSize: 26, lineHeight: 32, letterSpacing: -0.5, weight: 'bold' },
  heading: { fontSize: 22, lineHeight: 28, letterSpacing: -0.3, weight: 'bold' },
  section: { fontSize: 17, lineHeight: 22, letterSpacing: -0.1, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'semibold' },
  caption: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular' },
  tab: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'medium' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Large headings stop growing earlier, as in the systems' own apps, so that words stay whole. */
export const VARIANT_MAX_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.6,
  display: 1.6,
  heading: 1.7,
};

/** From this effective scale, labels switch to their shortened form. */
export const LARGE_TEXT_SCALE = 1.25;
