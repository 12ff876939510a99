export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const SCREEN_MARGIN = SPACING.xl;

export const RADIUS = { inner: 11, control: 14, card: 20, sheet: 28, round: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  control: 52,
  floatingButton: 58,
  thumbnail: 64,
  illustration: 88,
  dialogMaxWidth: 400,
  contentMaxWidth: 640,
} as const;

export const ICON_SIZES = { xs: 13, sm: 16, md: 20, lg: 24, xl: 30, xxl: 40 } as const;

export const BORDER_WIDTH = 1;

export const OPACITY = { pressed: 0.6, disabled: 0.45 } as const;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.18)',
  floating: '0 3px 12px rgba(0, 0, 0, 0.16)',
} as const;

export const MOTION_DURATION_MS = 200;

/** Centres content at a readable width on a tablet. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: SIZES.contentMaxWidth,
  alignSelf: 'center',
} as const;
