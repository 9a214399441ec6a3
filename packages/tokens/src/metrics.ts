export const SPACING = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 40,
} as const;
export type SpacingName = keyof typeof SPACING;

export const RADII = { small: 10, control: 14, card: 20, sheet: 28, pill: 999 } as const;

export const SIZES = {
  border: 1,
  progressBar: 8,
  iconSmall: 14,
  icon: 20,
  iconLarge: 32,
  chip: 36,
  touchTarget: 44,
  control: 48,
  thumbnail: 56,
  floatingButton: 58,
  illustration: 84,
  textArea: 120,
  readableWidth: 640,
} as const;

/** Windows whose shorter side is at least this wide use the tablet layout. */
export const TABLET_BREAKPOINT = 600;
