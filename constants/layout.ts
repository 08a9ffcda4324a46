export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = {
  small: 8,
  thumbnail: 12,
  button: 14,
  card: 16,
  sheet: 24,
  pill: 999,
} as const;

export const MIN_TOUCH_TARGET = 44;
export const BUTTON_HEIGHT = 56;
